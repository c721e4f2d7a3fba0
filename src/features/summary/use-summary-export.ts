import { useEffect, useRef } from 'react';

import { useOperation } from '@/application/runtime/use-operation';
import { type ExportMethod, exportSummary } from '@/application/summary/export-summary';
import type { TherapistSummary } from '@/domain/therapist-summary';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { renderSummaryDocument } from './pdf/summary-document';

interface SummaryExport {
  /** `null` while no export is running. */
  pendingMethod: ExportMethod | null;
  startExport: (method: ExportMethod) => void;
}

export function useSummaryExport(summary: TherapistSummary | undefined): SummaryExport {
  const { showToast } = useOverlay();
  const controllerRef = useRef<AbortController | null>(null);
  const operation = useOperation(exportSummary, {
    onSuccess(result) {
      if (result === 'saved') showToast('PDF saved');
      if (result === 'cancelled') showToast('Export canceled');
    },
  });

  // A PDF must not be handed over after its preview has changed or closed.
  useEffect(() => () => controllerRef.current?.abort(), [summary]);
  // The system's dialog would open above the lock screen when the app returns.
  useAppStateListener((appState) => {
    if (appState === 'background') controllerRef.current?.abort();
  });

  function startExport(method: ExportMethod): void {
    if (!summary || controllerRef.current) return;
    const html = renderSummaryDocument(summary);
    controllerRef.current = new AbortController();
    operation.mutate(
      { html, range: summary.range, method, signal: controllerRef.current.signal },
      { onSettled: () => (controllerRef.current = null) },
    );
  }

  return { pendingMethod: operation.isPending ? operation.variables.method : null, startExport };
}
