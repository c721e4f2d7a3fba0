import { type ReactNode, useState } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { usePlanAccess } from '@/application/plan/plan-access';
import {
  getJourneyRange,
  JOURNEY_RANGE_NAMES,
  type JourneyRangeName,
} from '@/domain/journey-range';
import { isDateVisible } from '@/domain/plan-access';
import { Screen } from '@/shared/components/screen';
import { type Segment, SegmentedControl } from '@/shared/components/segmented-control';
import { TabHeader } from '@/shared/components/tab-header';
import { formatDateRange } from '@/shared/format/date-format';

import { JourneyCards } from './journey-cards';
import { LockedRangeCard } from './locked-range-card';
import { SummaryButton } from './summary-button';

const RANGE_LABELS: Record<JourneyRangeName, string> = {
  week: '7 days',
  month: '30 days',
  quarter: '3 months',
  all: 'All',
};

export function JourneyScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const access = usePlanAccess();
  const [rangeName, setRangeName] = useState<JourneyRangeName>('month');
  const range = getJourneyRange(rangeName, currentDate);

  function isRangeLocked(name: JourneyRangeName): boolean {
    return !isDateVisible(access, getJourneyRange(name, currentDate).startDate);
  }

  function createSegment(name: JourneyRangeName): Segment<JourneyRangeName> {
    const segment = { value: name, label: RANGE_LABELS[name] };
    return isRangeLocked(name)
      ? { ...segment, trailingIcon: 'lock', hint: 'Part of Premium' }
      : segment;
  }

  const header = (
    <TabHeader
      title="Journey"
      eyebrow={rangeName === 'all' ? 'From the start' : formatDateRange(range, 'shortDayMonth')}
    >
      <SummaryButton />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <SegmentedControl
        label="Range"
        segments={JOURNEY_RANGE_NAMES.map(createSegment)}
        value={rangeName}
        onChange={setRangeName}
      />
      {isRangeLocked(rangeName) ? <LockedRangeCard /> : <JourneyCards range={range} />}
    </Screen>
  );
}
