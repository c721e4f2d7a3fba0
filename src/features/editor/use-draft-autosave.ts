import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { DraftWriter } from '@/application/drafts/draft-writer';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';

const AUTOSAVE_INTERVAL_MS = 5_000;

/** `clean`: there is no change to store. `dirty`: the form differs from what is stored. */
export type DraftStatus = 'clean' | 'dirty' | 'stored';

export interface DraftAutosave {
  status: DraftStatus;
  /** The failure of the latest write, or `null`. */
  error: unknown;
  /** Stores the form's values now. Resolves to whether that succeeded. */
  flushDraft: () => Promise<boolean>;
}

/** Stores the draft periodically, when the app stops being active, and on unmount. */
export function useDraftAutosave<Values extends FieldValues>(
  { getValues, subscribe }: UseFormReturn<Values>,
  writer: DraftWriter<Values>,
): DraftAutosave {
  const [status, setStatus] = useState<DraftStatus>('clean');
  const [error, setError] = useState<unknown>(null);

  async function flushDraft(): Promise<boolean> {
    const draft = getValues();
    try {
      await writer.storeDraft(draft);
    } catch (writeError) {
      setError(writeError);
      return false;
    }
    setError(null);
    // Text that was typed during the write keeps the status dirty.
    if (writer.hasSameContent(draft, getValues())) {
      setStatus(writer.hasUnsavedChanges(draft) ? 'stored' : 'clean');
    }
    return true;
  }

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setStatus('dirty') }),
    [subscribe],
  );

  const handleAutosave = useEffectEvent(() => void flushDraft());
  useEffect(() => {
    const timer = setInterval(() => handleAutosave(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      handleAutosave();
    };
  }, []);

  useAppStateListener((appState) => {
    if (appState !== 'active') void flushDraft();
  });

  return { status, error, flushDraft };
}
