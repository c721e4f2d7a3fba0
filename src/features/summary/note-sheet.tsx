import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useOperation } from '@/application/runtime/use-operation';
import { summaryNoteSchema } from '@/domain/therapist-summary';
import { writeSummaryNote } from '@/infrastructure/storage/summary-note-repository';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { TextField } from '@/shared/components/text-field';
import { WrappingRow } from '@/shared/components/wrapping-row';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { SUMMARY_LABELS } from './summary-labels';

const noteFormSchema = z.object({ note: summaryNoteSchema });

interface NoteSheetProps {
  storedNote: string;
  onClose: () => void;
}

/** Every way of closing the sheet saves the note first. */
export function NoteSheet({ storedNote, onClose }: NoteSheetProps): ReactNode {
  const { showDialog } = useOverlay();
  const noteSave = useOperation(({ keyValueStore }, note: string) =>
    writeSummaryNote(keyValueStore, note),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: storedNote },
  });

  function submitNote(onSuccess?: () => void): void {
    void handleSubmit(({ note }) => {
      if (note === storedNote) onSuccess?.();
      else noteSave.mutate(note, { onSuccess });
    })();
  }

  function confirmRemoval(): void {
    const removeNote = (): void => noteSave.mutate('', { onSuccess: onClose });
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Remove this note?',
      actions: [{ label: 'Remove note', tone: 'danger', onPress: removeNote }],
      dismissLabel: 'Keep it',
    });
  }

  useAppStateListener((appState) => {
    if (appState !== 'active') submitNote();
  });

  return (
    <Sheet
      title={SUMMARY_LABELS.note}
      description="It goes in each summary until you remove it."
      isSwipeEnabled={false}
      onClose={() => submitNote(onClose)}
    >
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="A question, or something that is hard to say out loud"
        multiline
        style={styles.input}
      />
      <WrappingRow>
        {(formState.isDirty || storedNote !== '') && (
          <Button label="Remove" tone="neutral" onPress={confirmRemoval} />
        )}
        <Button label="Done" onPress={() => submitNote(onClose)} />
      </WrappingRow>
    </Sheet>
  );
}

// A long note scrolls inside the input, which keeps the caret above the keyboard.
const styles = StyleSheet.create({ input: { minHeight: 120, maxHeight: 180 } });
