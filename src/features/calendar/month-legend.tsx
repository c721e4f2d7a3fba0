import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/text';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { EntryMark } from './day-cell';
import type { MonthMarks } from './use-month-marks';

function LegendItem({ mark, label }: { mark: ReactNode; label: string }): ReactNode {
  return (
    <View style={styles.item}>
      {mark}
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

/** Explains and counts the marks that the month has. */
export function MonthLegend({ marks }: { marks: MonthMarks | undefined }): ReactNode {
  const checkInCount = marks?.scores.size ?? 0;
  const entryDayCount = marks?.entryCounts.size ?? 0;
  return (
    <View style={styles.legend}>
      {checkInCount > 0 && (
        <LegendItem
          mark={<Icon name="mood4" size={16} color="textMuted" />}
          label={formatCount(checkInCount, 'check-in')}
        />
      )}
      {entryDayCount > 0 && (
        <LegendItem mark={<EntryMark />} label={`${formatCount(entryDayCount, 'day')} you wrote`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
