import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { countCharacters, formatNumber } from '@/domain/text';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

/** The counter appears at this fraction of `maxLength`. */
const VISIBILITY_THRESHOLD = 0.9;

interface LengthCounterProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  maxLength: number;
}

export function LengthCounter<Values extends FieldValues>({
  control,
  name,
  label,
  maxLength,
}: LengthCounterProps<Values>): ReactNode {
  const length = countCharacters(useWatch({ control, name }));
  if (length < maxLength * VISIBILITY_THRESHOLD) return null;
  return (
    <Text variant="mono" color={length > maxLength ? 'danger' : 'textMuted'} style={styles.counter}>
      {label}: {formatNumber(length)} of {formatNumber(maxLength)}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
