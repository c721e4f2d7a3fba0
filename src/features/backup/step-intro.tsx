import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusedTitle } from '@/shared/components/focused-title';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

interface StepIntroProps {
  eyebrow: string;
  title: string;
  message: string;
}

export function StepIntro({ eyebrow, title, message }: StepIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <Text variant="eyebrow" color="accent">
        {eyebrow}
      </Text>
      <FocusedTitle>{title}</FocusedTitle>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: SPACING.sm, paddingVertical: SPACING.sm } });
