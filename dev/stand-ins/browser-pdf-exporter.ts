import { getLocales } from 'expo-localization';

import type { FileSystem } from '@/infrastructure/files/file-system';
import { createStagingFileUri } from '@/infrastructure/files/temporary-files';
import { addPageRule, getPaperSize } from '@/infrastructure/pdf/page-layout';
import type { PdfExporter } from '@/infrastructure/pdf/pdf-exporter';

/** A web page cannot print to a file, so this exports the HTML that Android would print. */
export function createBrowserPdfExporter(
  fileSystem: FileSystem,
  mode: 'success' | 'pending' | 'failure',
): PdfExporter {
  return {
    async createPdf({ html, baseName }) {
      if (mode === 'failure') throw new Error('createPdf failed because mode is "failure"');
      if (mode === 'pending') return new Promise(() => undefined);
      const uri = await createStagingFileUri(fileSystem, 'html');
      const paperSize = getPaperSize(getLocales()[0].regionCode);
      await fileSystem.writeTextFile(uri, addPageRule(html, paperSize));
      return { uri, name: `${baseName}.html`, mimeType: 'text/html' };
    },
  };
}
