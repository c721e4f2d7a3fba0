import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

const INSTRUCTIONS = [
  'Look around, and name five things you can see.',
  'Touch four things. Notice how each one feels.',
  'Listen for three sounds, near or far.',
  'Find two things you can smell.',
  'Notice one taste, or take a sip of water.',
  'Feel what is holding you up. Stay as long as you like.',
];

export function GroundingExercise(): ReactNode {
  const styles = useStyles();
  const [stepIndex, setStepIndex] = useState(0);
  const instruction = INSTRUCTIONS[stepIndex];
  const isLastStep = stepIndex === INSTRUCTIONS.length - 1;
  // Announcing step 0 would interrupt the crisis line when the page opens.
  useAnnouncement(stepIndex > 0 ? instruction : undefined);
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          Come back to the room
        </Text>
        <Text color="textSecondary">One sense at a time. Skip any you like.</Text>
      </View>
      <View style={styles.panel}>
        <Text variant="prose" align="center">
          {instruction}
        </Text>
      </View>
      <Button
        label={isLastStep ? 'Start again' : 'Next'}
        tone="accent"
        onPress={() => setStepIndex(isLastStep ? 0 : stepIndex + 1)}
      />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    minHeight: 104,
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
