import type { ExportedFile } from '@/infrastructure/files/file-exporter';

export interface PrintableDocument {
  /** A complete document. Scripts, remote URLs and local files are not loaded before printing. */
  html: string;
  /** The file name without its extension. */
  baseName: string;
}

export interface PdfExporter {
  /**
   * Prints on the paper size of the phone's region, to a file that `deleteTemporaryFiles` covers.
   * Rejects with `StorageFull` when space runs out.
   */
  createPdf(document: PrintableDocument): Promise<ExportedFile>;
}
