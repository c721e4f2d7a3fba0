import type { ReactNode } from 'react';

import type { Runtime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { summaryNoteSchema } from '@/domain/therapist-summary';
import { useNoteForm } from '@/features/mood/use-note-form';
import { writeSummaryNote } from '@/infrastructure/storage/summary-note-repository';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { TextField } from '@/shared/components/text-field';
import { WrappingRow } from '@/shared/components/wrapping-row';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { SUMMARY_LABELS } from './summary-labels';

interface NoteSheetProps {
  storedNote: string;
  onClose: () => void;
}

function saveNote({ keyValueStore }: Runtime, note: string): Promise<void> {
  return writeSummaryNote(keyValueStore, note);
}

export function NoteSheet({ storedNote, onClose }: NoteSheetProps): ReactNode {
  const { showDialog } = useOverlay();
  const { form, saveAndClose, discardAndClose } = useNoteForm({
    noteSchema: summaryNoteSchema,
    storedNote,
    saveNote,
    onClose,
  });
  const noteRemoval = useOperation((runtime) => saveNote(runtime, ''), {
    onSuccess: discardAndClose,
  });

  function confirmRemoval(): void {
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Remove this note?',
      actions: [{ label: 'Remove note', tone: 'danger', onPress: noteRemoval.mutate }],
      dismissLabel: 'Keep it',
    });
  }

  return (
    <Sheet
      title={SUMMARY_LABELS.note}
      description="It goes in each summary until you remove it."
      isSwipeEnabled={false}
      onClose={saveAndClose}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="A question, or something that is hard to say out loud"
        multiline
      />
      <WrappingRow>
        {(form.formState.isDirty || storedNote !== '') && (
          <Button label="Remove" tone="neutral" onPress={confirmRemoval} />
        )}
        <Button label="Done" onPress={saveAndClose} />
      </WrappingRow>
    </Sheet>
  );
}
