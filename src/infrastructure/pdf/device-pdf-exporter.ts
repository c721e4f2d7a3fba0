import { getLocales } from 'expo-localization';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { classifyWriteError } from '@/infrastructure/files/device-write-error';

import { addPageRule, getPaperSize, PAGE_MARGIN_POINTS } from './page-layout';
import type { PdfExporter } from './pdf-exporter';

/** Android takes margins from CSS and iOS from the `margins` option. */
function createPrintOptions(html: string): FilePrintOptions {
  const paperSize = getPaperSize(getLocales()[0].regionCode);
  if (Platform.OS === 'android') {
    // Without textZoom the web view applies the phone's font scale.
    return { ...paperSize, html: addPageRule(html, paperSize), textZoom: 100 };
  }
  const margin = PAGE_MARGIN_POINTS;
  return {
    ...paperSize,
    html,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export function createDevicePdfExporter(): PdfExporter {
  return {
    async createPdf({ html, baseName }) {
      try {
        const { uri } = await printToFileAsync(createPrintOptions(html));
        return { uri, name: `${baseName}.pdf`, mimeType: 'application/pdf' };
      } catch (error) {
        throw classifyWriteError(error, html.length);
      }
    },
  };
}
