import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SeriesInterval } from '@/domain/mood-series';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import type { PointSelection } from './point-selector';
import { describePoint, formatPeriod } from './series-labels';

/** Moves the selection by one point, without needing precise touch or sight of the chart. */
export function PointStepper({
  points,
  selectedPoint,
  onSelect,
  interval,
}: PointSelection & { interval: SeriesInterval }): ReactNode {
  const styles = useStyles();
  useAnnouncement(selectedPoint && describePoint(selectedPoint, interval));
  // Without a selection, the previous point is the latest one.
  const selectedIndex = selectedPoint ? points.indexOf(selectedPoint) : points.length;
  const previousPoint = points[selectedIndex - 1];
  const nextPoint = points[selectedIndex + 1];

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevronLeft"
        label={`Previous ${interval}`}
        tone="plain"
        disabled={!previousPoint}
        onPress={() => previousPoint && onSelect(previousPoint)}
      />
      {selectedPoint ? (
        <Text role="heading" variant="subheading" align="center" style={styles.label}>
          {formatPeriod(selectedPoint, interval)}
        </Text>
      ) : (
        <Text variant="caption" color="textMuted" align="center" style={styles.label}>
          Touch a point to see that {interval}
        </Text>
      )}
      <IconButton
        icon="chevronRight"
        label={`Next ${interval}`}
        tone="plain"
        disabled={!nextPoint}
        onPress={() => nextPoint && onSelect(nextPoint)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.lg,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
}));
