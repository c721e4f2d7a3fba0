import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Anniversary } from '@/domain/anniversary';
import type { DateRange } from '@/domain/calendar-date';
import { getAxisPosition } from '@/domain/mood-series';
import { formatAnniversaryTitle } from '@/features/anniversary/anniversary-text';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';
import { SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { convertPositionToOffset } from './chart-geometry';

const MARKER_SIZE = 7;

interface AnniversaryMarkersProps {
  anniversaries: readonly Anniversary[];
  range: DateRange;
  plotWidth: number;
}

/** Draws a diamond on the time axis for each anniversary. */
export function AnniversaryMarkers({
  anniversaries,
  range,
  plotWidth,
}: AnniversaryMarkersProps): ReactNode {
  const styles = useStyles();
  const dates = new Set(anniversaries.map(({ date }) => date));
  return [...dates].map((date) => {
    const position = getAxisPosition({ startDate: date, endDate: date }, range);
    const left = convertPositionToOffset(position, plotWidth);
    return (
      <View
        key={date}
        testID="anniversary-marker"
        style={[styles.marker, styles.axisMarker, { left }]}
      />
    );
  });
}

/** Names each annual date once, however many years the range spans. */
export function AnniversaryLegend({
  anniversaries,
}: Pick<AnniversaryMarkersProps, 'anniversaries'>): ReactNode {
  const styles = useStyles();
  const labels = new Set(
    anniversaries.map(
      (anniversary) =>
        `${formatDate(anniversary.date, 'shortDayMonth')} · ${formatAnniversaryTitle(anniversary)}`,
    ),
  );
  if (labels.size === 0) return null;
  return (
    <View style={styles.legend}>
      {[...labels].map((label) => (
        <View key={label} style={styles.legendRow}>
          <View style={styles.marker} />
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    backgroundColor: colors.highlightText,
    transform: [{ rotate: '45deg' }],
  },
  axisMarker: { position: 'absolute', bottom: 0, marginLeft: -MARKER_SIZE / 2 },
  legend: { gap: SPACING.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: SPACING.xs },
  label: { flex: 1 },
}));
