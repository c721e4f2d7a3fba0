import { type ReactNode, useState } from 'react';

import { useAnniversaries } from '@/application/anniversary/use-anniversaries';
import { type CalendarDate, isDateInRange } from '@/domain/calendar-date';
import type { MoodSeries, SeriesPoint } from '@/domain/mood-series';
import { formatCount } from '@/domain/text';
import { Card } from '@/shared/components/card';

import { AnniversaryLegend, AnniversaryMarkers } from './anniversary-markers';
import { CardHeading } from './card-heading';
import { MoodChart } from './mood-chart';
import { PointDetails } from './point-details';
import { PointSelector } from './point-selector';
import { PointStepper } from './point-stepper';

interface MoodCardProps {
  series: MoodSeries;
  checkInCount: number;
}

export function MoodCard({ series, checkInCount }: MoodCardProps): ReactNode {
  // A date, unlike an index, still identifies the point after the range or the data changes.
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const anniversaries = useAnniversaries(series.range) ?? [];
  const points = series.runs.flat();
  const selectedPoint = points.find(
    (point) => selectedDate !== null && isDateInRange(selectedDate, point),
  );
  const selection = {
    points,
    selectedPoint,
    onSelect: (point: SeriesPoint) => setSelectedDate(point.endDate),
  };

  return (
    <Card>
      <CardHeading title="How the days felt" detail={formatCount(checkInCount, 'check-in')} />
      <MoodChart
        series={series}
        renderOverlay={(plotWidth) => (
          <>
            <AnniversaryMarkers
              anniversaries={anniversaries}
              range={series.range}
              plotWidth={plotWidth}
            />
            <PointSelector {...selection} plotWidth={plotWidth} />
          </>
        )}
      />
      <AnniversaryLegend anniversaries={anniversaries} />
      <PointStepper {...selection} interval={series.interval} />
      {selectedPoint && <PointDetails point={selectedPoint} interval={series.interval} />}
    </Card>
  );
}
