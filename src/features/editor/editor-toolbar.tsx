import { memo, type ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { useRuntime } from '@/application/runtime/runtime';
import { createMoodSelection, type Draft, resolveMoodScore } from '@/domain/draft';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/domain/entry';
import type { MoodScore } from '@/domain/mood-log';
import { MOOD_OPTIONS } from '@/features/mood/mood-options';
import { useMoodLog } from '@/features/mood/use-mood-log';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';
import { ChipBar } from '@/shared/components/chip-bar';
import { SelectChip } from '@/shared/components/select-chip';
import { triggerLightHaptic } from '@/shared/haptics/trigger-light-haptic';

import { STAGE_OPTIONS, useLovedOneOptions } from './entry-options';
import { LengthCounter } from './length-counter';

export const EditorToolbar = memo(function EditorToolbar({
  control,
}: {
  control: Control<Draft>;
}): ReactNode {
  const { clock } = useRuntime();
  const { field: moodField } = useController({ control, name: 'moodSelection' });
  const { field: stageField } = useController({ control, name: 'stage' });
  const { field: lovedOneField } = useController({ control, name: 'lovedOneId' });
  const moodLog = useMoodLog(useWatch({ control, name: 'entryDate' })) ?? null;
  const lovedOneOptions = useLovedOneOptions();

  function selectMood(score: MoodScore | null): void {
    triggerLightHaptic();
    moodField.onChange(createMoodSelection(score, moodLog, getCurrentTimestamp(clock)));
  }

  return (
    <>
      <LengthCounter control={control} name="title" label="Title" maxLength={MAX_TITLE_LENGTH} />
      <LengthCounter control={control} name="body" label="Entry" maxLength={MAX_BODY_LENGTH} />
      <ChipBar>
        <SelectChip
          label="Mood"
          icon="mood3"
          description="This is also your check-in for the day."
          options={MOOD_OPTIONS}
          emptyOptionLabel="No mood"
          value={resolveMoodScore(moodField.value, moodLog)}
          onChange={selectMood}
        />
        <SelectChip
          label="Stage"
          icon="tag"
          description="They come in any order, or not at all."
          options={STAGE_OPTIONS}
          emptyOptionLabel="No stage"
          value={stageField.value}
          onChange={stageField.onChange}
        />
        {lovedOneOptions.length > 0 && (
          <SelectChip
            label="Loved one"
            icon="heart"
            options={lovedOneOptions}
            emptyOptionLabel="No one in particular"
            value={lovedOneField.value}
            onChange={lovedOneField.onChange}
          />
        )}
      </ChipBar>
    </>
  );
});
