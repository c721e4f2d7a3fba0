import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { MOOD_LABELS } from '@/content/labels';
import type { CalendarDate } from '@/domain/calendar-date';
import type { MoodScore } from '@/domain/mood-log';
import { formatCount } from '@/domain/text';
import { getMoodToken } from '@/features/mood/mood-options';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/format/date-format';
import type { ColorName } from '@/shared/theme/colors';
import { RADIUS } from '@/shared/theme/metrics';
import { createStyleHook, useColors } from '@/shared/theme/theme';

const ICON_SIZE = 18;

interface DayCellProps {
  date: CalendarDate;
  score: MoodScore | undefined;
  entryCount: number;
  isSelected: boolean;
  isToday: boolean;
  isFuture: boolean;
  isLocked: boolean;
  onSelect: (date: CalendarDate) => void;
}

function describeDay({ date, score, entryCount, isToday, isLocked }: DayCellProps): string {
  return [
    formatDate(date, 'weekdayDayMonth'),
    isToday && 'today',
    score && MOOD_LABELS[score],
    entryCount > 0 && formatCount(entryCount, 'entry', 'entries'),
    isLocked && 'part of Premium',
  ]
    .filter(Boolean)
    .join(', ');
}

export function EntryMark({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return <View style={[styles.entryMark, { backgroundColor: colors[color] }]} />;
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const styles = useStyles();
  const { date, score, entryCount, isSelected, isToday, isFuture, isLocked, onSelect } = props;
  const getColor = (color: ColorName): ColorName => (isSelected ? 'onAccent' : color);
  return (
    <Touchable
      aria-label={describeDay(props)}
      accessibilityState={{ selected: isSelected }}
      disabled={isFuture}
      style={styles.touchTarget}
      onPress={() => onSelect(date)}
    >
      <View style={[styles.cell, isToday && styles.todayCell, isSelected && styles.selectedCell]}>
        <Text
          variant="excerpt"
          color={getColor(isLocked ? 'textMuted' : 'textPrimary')}
          maxFontSizeMultiplier={1.3}
          style={styles.dayNumber}
        >
          {Number(date.slice(-2))}
        </Text>
        <View style={styles.iconSlot}>
          {score && (
            <Icon
              name={getMoodToken(score)}
              size={ICON_SIZE}
              color={getColor(getMoodToken(score))}
            />
          )}
          {isLocked && <Icon name="lock" size={12} color={getColor('textMuted')} />}
        </View>
        <View style={styles.markSlot}>
          {entryCount > 0 && <EntryMark color={getColor('accent')} />}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  touchTarget: { flex: 1 },
  cell: {
    alignItems: 'center',
    margin: 1,
    paddingTop: 5,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  todayCell: { backgroundColor: colors.accentSurface },
  selectedCell: { backgroundColor: colors.accent },
  dayNumber: { lineHeight: 20 },
  iconSlot: { height: ICON_SIZE, justifyContent: 'center' },
  markSlot: { height: 11, paddingTop: 2 },
  entryMark: { width: 5, height: 5, borderRadius: RADIUS.pill },
}));
