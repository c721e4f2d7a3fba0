import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '@/application/date/use-current-date';
import { usePlanAccess } from '@/application/plan/plan-access';
import { useRuntime } from '@/application/runtime/runtime';
import { isSameYear } from '@/domain/calendar-date';
import type { Draft } from '@/domain/draft';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/format/date-format';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/metrics';

interface EntryDateButtonProps {
  control: Control<Draft>;
  statusText: string;
}

export function EntryDateButton({ control, statusText }: EntryDateButtonProps): ReactNode {
  const { DateTimePicker } = useRuntime();
  const currentDate = useCurrentDate();
  const { earliestVisibleDate } = usePlanAccess();
  const { field } = useController({ control, name: 'entryDate' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatDate(
    field.value,
    isSameYear(field.value, currentDate) ? 'shortWeekdayDayMonth' : 'shortDate',
  );
  return (
    <>
      <Touchable
        aria-label={`Entry date: ${dateText}. ${statusText}`}
        style={styles.button}
        onPress={() => setIsPickerOpen(true)}
      >
        <View style={styles.dateLine}>
          <Text variant="heading" maxFontSizeMultiplier={1} numberOfLines={1}>
            {dateText}
          </Text>
          <Icon name="chevronDown" size={18} color="textSecondary" />
        </View>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {statusText}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Entry date"
          initialValue={field.value}
          minimumDate={earliestVisibleDate}
          maximumDate={currentDate}
          onConfirm={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  dateLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
