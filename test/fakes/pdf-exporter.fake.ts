import { randomUUID } from 'node:crypto';

import type { PdfExporter, PrintableDocument } from '@/infrastructure/pdf/pdf-exporter';

import type { FakeFileSystem } from './file-system.fake';

/** Writes the HTML itself to the directory that expo-print uses. */
export class FakePdfExporter implements PdfExporter {
  /** Printing waits for this promise, and fails if it rejects. */
  completion: Promise<void> = Promise.resolve();

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async createPdf({ html, baseName }: PrintableDocument) {
    await this.completion;
    const directoryUri = `${this.fileSystem.cacheDirectoryUri}/Print`;
    const uri = `${directoryUri}/${randomUUID()}.pdf`;
    await this.fileSystem.createDirectory(directoryUri);
    await this.fileSystem.writeTextFile(uri, html);
    return { uri, name: `${baseName}.pdf`, mimeType: 'application/pdf' };
  }
}
