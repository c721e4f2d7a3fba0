import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { saveMoodNote } from '@/application/mood/mood-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { EMOTIONS } from '@/content/emotions';
import { MAX_EMOTION_COUNT, type MoodLog, moodLogSchema } from '@/domain/mood-log';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { TextField } from '@/shared/components/text-field';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';

import { EmotionChips } from './emotion-chips';
import { useMoodLog } from './use-mood-log';

const noteFormSchema = moodLogSchema.pick({ note: true });

interface MoodDetailsSheetProps {
  initialMoodLog: MoodLog;
  onClose: () => void;
}

/** Every way of closing the sheet saves the note first. */
export function MoodDetailsSheet({ initialMoodLog, onClose }: MoodDetailsSheetProps): ReactNode {
  const moodLog = useMoodLog(initialMoodLog.date) ?? initialMoodLog;
  const noteSave = useOperation(saveMoodNote);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: moodLog.note },
  });

  function submitNote(onSuccess?: () => void): void {
    void handleSubmit(({ note }) => {
      if (note === moodLog.note) onSuccess?.();
      else noteSave.mutate({ date: moodLog.date, note }, { onSuccess });
    })();
  }

  useAppStateListener((appState) => {
    if (appState !== 'active') submitNote();
  });

  return (
    <Sheet
      title="What else is here?"
      description={`Choose up to ${MAX_EMOTION_COUNT}. None of them is wrong.`}
      isSwipeEnabled={false}
      onClose={() => submitNote(onClose)}
    >
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="A line about the day, if you like"
        multiline
      />
      <EmotionChips moodLog={moodLog} emotions={EMOTIONS} />
      <Button label="Done" onPress={() => submitNote(onClose)} />
    </Sheet>
  );
}
