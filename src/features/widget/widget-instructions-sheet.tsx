import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/card';
import { Sheet } from '@/shared/components/sheet';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

interface Instructions {
  title: string;
  steps: readonly string[];
}

const IOS_INSTRUCTIONS: readonly Instructions[] = [
  {
    title: 'Home Screen',
    steps: [
      'Touch and hold an empty spot until the apps jiggle.',
      'Tap Edit, then Add Widget. On earlier versions of iOS, tap +.',
      'Find Rosemary and choose a size.',
    ],
  },
  {
    title: 'Lock Screen',
    steps: [
      'Touch and hold the Lock Screen, then tap Customize.',
      'Tap the widget area and choose Rosemary.',
    ],
  },
];

const ANDROID_INSTRUCTIONS: readonly Instructions[] = [
  {
    title: 'Home screen',
    steps: [
      'Touch and hold an empty spot, then tap Widgets.',
      'Find Rosemary and drag it into place.',
      'Touch and hold the widget to change its size.',
    ],
  },
  {
    title: 'Lock screen, on some phones',
    steps: [
      'Search your phone’s settings for “lock screen widgets.”',
      'If they are offered, turn them on and add Rosemary.',
    ],
  },
];

export function WidgetInstructionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const instructions = Platform.OS === 'ios' ? IOS_INSTRUCTIONS : ANDROID_INSTRUCTIONS;
  return (
    <Sheet
      title="Add the widget"
      description="It shows only the day’s prompt, never anything you write."
      onClose={onClose}
    >
      {instructions.map(({ title, steps }) => (
        <Card key={title}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {steps.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <Text variant="bodyStrong" color="accent" style={styles.stepNumber}>
                {index + 1}
              </Text>
              <Text color="textSecondary" style={styles.stepText}>
                {step}
              </Text>
            </View>
          ))}
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  stepNumber: { fontVariant: ['tabular-nums'] },
  stepText: { flex: 1 },
});
