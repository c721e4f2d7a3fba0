import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { MOOD_LABELS } from '@/content/labels';
import { roundScore, type SeriesInterval, type SeriesPoint } from '@/domain/mood-series';
import { DayEntries } from '@/features/calendar/day-entries';
import { openCalendar } from '@/features/calendar/open-calendar';
import { MoodIcon } from '@/features/mood/mood-icon';
import { useMoodLog } from '@/features/mood/use-mood-log';
import { Button } from '@/shared/components/button';
import { Text } from '@/shared/components/text';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { formatAverage } from './series-labels';

function MoodPanel({ point, children }: PropsWithChildren<{ point: SeriesPoint }>): ReactNode {
  const styles = useStyles();
  const score = roundScore(point.averageScore);
  return (
    <View accessible style={styles.panel}>
      <MoodIcon score={score} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{MOOD_LABELS[score]}</Text>
        {children}
      </View>
    </View>
  );
}

function DayDetails({ point }: { point: SeriesPoint }): ReactNode {
  const { emotions = [], note = '' } = useMoodLog(point.startDate) ?? {};
  return (
    <>
      <MoodPanel point={point}>
        {emotions.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {emotions.join(', ')}
          </Text>
        )}
        {note !== '' && (
          <Text variant="excerpt" color="textSecondary">
            {note}
          </Text>
        )}
      </MoodPanel>
      <DayEntries date={point.startDate} />
    </>
  );
}

interface PointDetailsProps {
  point: SeriesPoint;
  interval: SeriesInterval;
}

export function PointDetails({ point, interval }: PointDetailsProps): ReactNode {
  if (interval === 'day') return <DayDetails point={point} />;
  return (
    <>
      <MoodPanel point={point}>
        <Text variant="caption" color="textSecondary">
          On average {formatAverage(point)}
        </Text>
      </MoodPanel>
      <Button
        label="See these days"
        icon="calendar"
        tone="accent"
        onPress={() => openCalendar(point.startDate)}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, gap: 2 },
}));
