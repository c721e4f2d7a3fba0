import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useRuntime } from '@/application/runtime/runtime';
import type { LovedOne } from '@/domain/loved-one';
import { Field, useFieldStyles } from '@/shared/components/field';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/format/date-format';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';

interface LifeDateFieldProps {
  control: Control<LovedOne>;
  name: 'birthDate' | 'deathDate';
  label: string;
}

/** An optional past date, which opens the native picker and can be cleared. */
export function LifeDateField({ control, name, label }: LifeDateFieldProps): ReactNode {
  const { DateTimePicker } = useRuntime();
  const currentDate = useCurrentDate();
  const fieldStyles = useFieldStyles();
  // The error about the order of the dates belongs to deathDate, so either field revalidates it.
  const { field, fieldState } = useController({ control, name, rules: { deps: ['deathDate'] } });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = field.value && formatDate(field.value, 'shortDate');
  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <View>
        <Touchable
          aria-label={`${label}: ${dateText ?? 'Optional'}`}
          style={[
            fieldStyles.control,
            styles.control,
            fieldState.invalid && fieldStyles.invalidControl,
          ]}
          onPress={() => setIsPickerOpen(true)}
        >
          <Text variant="input" color={dateText ? 'textPrimary' : 'textMuted'}>
            {dateText ?? 'Optional'}
          </Text>
        </Touchable>
        {dateText !== null && (
          <Touchable
            aria-label={`Clear the date for ${label}`}
            style={styles.clearButton}
            onPress={() => field.onChange(null)}
          >
            <Icon name="close" size={16} color="textMuted" />
          </Touchable>
        )}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          initialValue={field.value ?? currentDate}
          maximumDate={currentDate}
          isYearFirst
          onConfirm={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { paddingRight: MIN_TOUCH_SIZE },
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
