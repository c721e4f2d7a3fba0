import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Draft } from '@/domain/draft';
import { countCharacters, formatNumber } from '@/domain/text';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

/** The counter appears at this fraction of `maxLength`. */
const VISIBILITY_THRESHOLD = 0.9;

interface LengthCounterProps {
  control: Control<Draft>;
  name: 'title' | 'body';
  label: string;
  maxLength: number;
}

export function LengthCounter({ control, name, label, maxLength }: LengthCounterProps): ReactNode {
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
