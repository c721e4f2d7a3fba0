import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import type { DateRange } from '@/domain/calendar-date';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import type { SaveFileResult } from '@/infrastructure/files/file-exporter';

export type ExportMethod = 'save' | 'share';

interface SummaryExportRequest {
  html: string;
  range: DateRange;
  method: ExportMethod;
  /** Aborting it before printing ends discards the PDF. Later it has no effect. */
  signal: AbortSignal;
}

/** The share sheet does not report whether the file was sent, so its result is `closed`. */
type SummaryExportResult = SaveFileResult | 'closed';

export async function exportSummary(
  runtime: Runtime,
  { html, range, method, signal }: SummaryExportRequest,
): Promise<SummaryExportResult> {
  const { fileExporter, fileSystem, pdfExporter } = runtime;
  assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'summary');
  // Other apps show the file name, so it holds only the dates.
  const baseName = `${range.startDate}_${range.endDate}`;
  const file = await pdfExporter.createPdf({ html, baseName });

  if (signal.aborted) {
    await fileSystem.deleteFile(file.uri);
    return 'cancelled';
  }
  if (method === 'save') return fileExporter.saveFile(file);
  await fileExporter.shareFile(file);
  return 'closed';
}
