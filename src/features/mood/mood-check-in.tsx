import { type ReactNode, useState } from 'react';

import { saveMoodScore } from '@/application/mood/mood-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { EMOTIONS, SUGGESTED_EMOTION_COUNT } from '@/content/emotions';
import type { CalendarDate } from '@/domain/calendar-date';
import type { MoodLog, MoodScore } from '@/domain/mood-log';
import { openSupport } from '@/features/support/open-support';
import { SupportLink } from '@/features/support/support-link';
import { Card } from '@/shared/components/card';
import { Chip } from '@/shared/components/chip';
import { Text } from '@/shared/components/text';
import { triggerLightHaptic } from '@/shared/haptics/trigger-light-haptic';

import { EmotionChips } from './emotion-chips';
import { MoodDetailsSheet } from './mood-details-sheet';
import { MoodScale } from './mood-scale';
import { useMoodLog } from './use-mood-log';

function listVisibleEmotions({ emotions }: MoodLog): string[] {
  return [...new Set([...EMOTIONS.slice(0, SUGGESTED_EMOTION_COUNT), ...emotions])];
}

/** The mood, emotions and note of `date`. Each choice is saved at once. */
export function MoodCheckIn({ date, title }: { date: CalendarDate; title: string }): ReactNode {
  const moodLog = useMoodLog(date);
  const scoreSave = useOperation(saveMoodScore);
  // Holding the log keeps the sheet on its own date when `date` changes at midnight.
  const [sheetMoodLog, setSheetMoodLog] = useState<MoodLog | null>(null);

  function selectScore(score: MoodScore): void {
    triggerLightHaptic();
    scoreSave.mutate({ date, score });
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <MoodScale selectedScore={moodLog?.score} onSelect={selectScore} />
      {moodLog && (
        <EmotionChips moodLog={moodLog} emotions={listVisibleEmotions(moodLog)}>
          <Chip
            label="More"
            aria-label="More feelings and a note"
            icon="add"
            onPress={() => setSheetMoodLog(moodLog)}
          />
        </EmotionChips>
      )}
      {moodLog && moodLog.note !== '' && (
        <Text variant="quote" color="textSecondary">
          {moodLog.note}
        </Text>
      )}
      {moodLog?.score === 1 && <SupportLink onPress={openSupport} />}
      {sheetMoodLog && (
        <MoodDetailsSheet initialMoodLog={sheetMoodLog} onClose={() => setSheetMoodLog(null)} />
      )}
    </Card>
  );
}
