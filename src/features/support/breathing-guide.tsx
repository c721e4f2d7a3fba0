import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { ScreenWakeLock } from '@/shared/components/screen-wake-lock';
import { Text } from '@/shared/components/text';
import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { BreathingCircle } from './breathing-circle';
import { useBreathingCycle } from './use-breathing-cycle';

export function BreathingGuide(): ReactNode {
  const { phase, startCycle, stopCycle } = useBreathingCycle();
  useAnnouncement(phase?.instruction);
  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          Six slow breaths
        </Text>
        <Text color="textSecondary">In for four, out for six, or whatever is easy.</Text>
      </View>
      <BreathingCircle phase={phase} />
      <Button
        label={phase ? 'End the guide' : 'Start the guide'}
        tone="accent"
        onPress={phase ? stopCycle : startCycle}
      />
      {phase && <ScreenWakeLock />}
    </Card>
  );
}
