import type { PropsWithChildren, ReactNode } from 'react';

import { toggleMoodEmotion } from '@/application/mood/mood-operations';
import { useOperation } from '@/application/runtime/use-operation';
import type { MoodLog } from '@/domain/mood-log';
import { Chip, ChipGroup } from '@/shared/components/chip';

interface EmotionChipsProps {
  moodLog: MoodLog;
  emotions: readonly string[];
}

export function EmotionChips({
  moodLog,
  emotions,
  children,
}: PropsWithChildren<EmotionChipsProps>): ReactNode {
  const emotionToggle = useOperation(toggleMoodEmotion);
  return (
    <ChipGroup>
      {emotions.map((emotion) => (
        <Chip
          key={emotion}
          role="checkbox"
          label={emotion}
          isSelected={moodLog.emotions.includes(emotion)}
          onPress={() => emotionToggle.mutate({ date: moodLog.date, emotion })}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
