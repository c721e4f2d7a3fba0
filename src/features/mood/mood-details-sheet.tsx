import type { ReactNode } from 'react';

import { saveMoodNote } from '@/application/mood/mood-operations';
import { EMOTIONS } from '@/content/emotions';
import { MAX_EMOTION_COUNT, type MoodLog, moodLogSchema } from '@/domain/mood-log';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { Text } from '@/shared/components/text';
import { TextField } from '@/shared/components/text-field';

import { EmotionChips } from './emotion-chips';
import { useMoodLog } from './use-mood-log';
import { useNoteForm } from './use-note-form';

interface MoodDetailsSheetProps {
  initialMoodLog: MoodLog;
  onClose: () => void;
}

export function MoodDetailsSheet({ initialMoodLog, onClose }: MoodDetailsSheetProps): ReactNode {
  const moodLog = useMoodLog(initialMoodLog.date) ?? initialMoodLog;
  const { form, saveAndClose } = useNoteForm({
    noteSchema: moodLogSchema.shape.note,
    storedNote: moodLog.note,
    saveNote: (runtime, note) => saveMoodNote(runtime, { date: moodLog.date, note }),
    onClose,
  });

  return (
    <Sheet title="What else is here?" isSwipeEnabled={false} onClose={saveAndClose}>
      {/* The note comes first, so that it stays above the keyboard. */}
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="A line about the day, if you like"
        multiline
      />
      <Text variant="caption" color="textSecondary">
        Choose up to {MAX_EMOTION_COUNT} feelings. None of them is wrong.
      </Text>
      <EmotionChips moodLog={moodLog} emotions={EMOTIONS} />
      <Button label="Done" onPress={saveAndClose} />
    </Sheet>
  );
}
