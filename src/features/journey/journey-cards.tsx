import { memo, type ReactNode } from 'react';

import type { DateRange } from '@/domain/calendar-date';
import { hasPositiveCount } from '@/domain/statistics';
import { openCalendar } from '@/features/calendar/open-calendar';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';

import { EmotionCard } from './emotion-card';
import { MoodCard } from './mood-card';
import { StageCard } from './stage-card';
import { TotalsCard } from './totals-card';
import { type JourneyStatistics, useJourneyStatistics } from './use-journey-statistics';

const MIN_CHECK_IN_COUNT = 2;

/** Memoized, so that the previous range's cards do not render again while the next one loads. */
const StatisticsCards = memo(function StatisticsCards({
  statistics,
}: {
  statistics: JourneyStatistics;
}): ReactNode {
  const { series, checkInCount, totalCheckInCount, stageCounts, emotionCounts } = statistics;
  if (checkInCount < MIN_CHECK_IN_COUNT) {
    const isNewJournal = totalCheckInCount < MIN_CHECK_IN_COUNT;
    return (
      <>
        <EmptyState
          title={isNewJournal ? 'Your days, over time' : 'No line for these days'}
          message={
            isNewJournal
              ? 'After two check-ins, a line shows how the days have felt.'
              : 'It takes two check-ins to draw one. Your earlier ones are safe.'
          }
        >
          <Button label="Add a check-in" icon="calendar" onPress={openCalendar} />
        </EmptyState>
        {hasPositiveCount(stageCounts) && <StageCard stageCounts={stageCounts} />}
      </>
    );
  }

  return (
    <>
      <MoodCard series={series} checkInCount={checkInCount} />
      <StageCard stageCounts={stageCounts} />
      <EmotionCard emotionCounts={emotionCounts} />
      <TotalsCard statistics={statistics} />
    </>
  );
});

export function JourneyCards({ range }: { range: DateRange }): ReactNode {
  const statistics = useJourneyStatistics(range);
  return statistics && <StatisticsCards statistics={statistics} />;
}
