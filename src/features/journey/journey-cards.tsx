import type { ReactNode } from 'react';

import type { DateRange } from '@/domain/calendar-date';
import { openCalendar } from '@/features/calendar/open-calendar';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';

import { EmotionCard } from './emotion-card';
import { MoodCard } from './mood-card';
import { StageCard } from './stage-card';
import { TotalsCard } from './totals-card';
import { useJourneyStatistics } from './use-journey-statistics';

const MIN_CHECK_IN_COUNT = 2;

export function JourneyCards({ range }: { range: DateRange }): ReactNode {
  const statistics = useJourneyStatistics(range);
  if (!statistics) return null;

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
        {stageCounts.some(({ count }) => count > 0) && <StageCard stageCounts={stageCounts} />}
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
}
