import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/application/errors/error-messages';
import type { Runtime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';
import { useOverlay } from '@/shared/overlay/overlay-context';
import { useClipboardCopy } from '@/shared/overlay/use-clipboard-copy';

interface NoteFormOptions {
  noteSchema: z.ZodString;
  storedNote: string;
  saveNote: (runtime: Runtime, note: string) => Promise<void>;
  onClose: () => void;
}

interface NoteForm {
  form: UseFormReturn<{ note: string }>;
  saveAndClose: () => void;
  discardAndClose: () => void;
}

/** The form of a sheet that saves its note on close, on unmount and when the app is left. */
export function useNoteForm({
  noteSchema,
  storedNote,
  saveNote,
  onClose,
}: NoteFormOptions): NoteForm {
  const { showDialog } = useOverlay();
  const copyText = useClipboardCopy();
  // Each caller of storeNote handles the failure.
  const noteSave = useOperation(saveNote, { onError: undefined });
  const form = useForm({
    resolver: zodResolver(z.object({ note: noteSchema })),
    defaultValues: { note: storedNote },
  });
  const isClosedRef = useRef(false);
  const copyAction = { label: 'Copy my note', onPress: () => copyText(form.getValues('note')) };

  async function storeNote(): Promise<void> {
    const note = noteSchema.parse(form.getValues('note'));
    if (note !== storedNote) await noteSave.mutateAsync(note);
  }

  function closeSheet(): void {
    isClosedRef.current = true;
    onClose();
  }

  function confirmDiscard(error: unknown): void {
    showDialog({
      ...getErrorMessage(error),
      icon: 'warning',
      tone: 'danger',
      actions: [copyAction, { label: 'Close without saving', tone: 'danger', onPress: closeSheet }],
      dismissLabel: 'Keep writing',
    });
  }

  const handleUnmount = useEffectEvent(() => {
    if (isClosedRef.current) return;
    storeNote().catch(() =>
      showDialog({
        icon: 'warning',
        tone: 'danger',
        title: 'Your note isn’t saved',
        message: 'You can copy it somewhere safe.',
        actions: [copyAction],
        dismissLabel: 'Discard it',
      }),
    );
  });
  useEffect(() => () => handleUnmount(), []);

  useAppStateListener((appState) => {
    // The sheet stays open, and closing it reports the failure.
    if (appState !== 'active') storeNote().catch(() => undefined);
  });

  return {
    form,
    saveAndClose: () =>
      void form.handleSubmit(() => storeNote().then(closeSheet, confirmDiscard))(),
    discardAndClose: closeSheet,
  };
}
