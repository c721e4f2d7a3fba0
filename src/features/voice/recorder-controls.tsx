import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import type { IconName } from '@/shared/theme/icons';
import { SPACING } from '@/shared/theme/metrics';

import type { Recorder } from './use-recorder';

const PRIMARY_SIZE = 74;
const SECONDARY_SIZE = 54;

interface RecorderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface RecorderButtonProps extends RecorderAction {
  isPrimary?: boolean;
  disabled: boolean;
}

function RecorderButton({ icon, label, isPrimary, ...props }: RecorderButtonProps): ReactNode {
  return (
    <Touchable style={styles.button} {...props}>
      <View style={styles.badgeFrame}>
        <IconBadge
          icon={icon}
          tone={isPrimary ? 'primary' : 'accent'}
          size={isPrimary ? PRIMARY_SIZE : SECONDARY_SIZE}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

function getPrimaryAction({ phase, startTake, pauseTake, resumeTake }: Recorder): RecorderAction {
  if (phase === 'recording') return { icon: 'pause', label: 'Pause', onPress: pauseTake };
  if (phase === 'paused') return { icon: 'microphone', label: 'Resume', onPress: resumeTake };
  return { icon: 'microphone', label: 'Record', onPress: startTake };
}

export function RecorderControls({ recorder }: { recorder: Recorder }): ReactNode {
  const { phase, restartTake, finishTake } = recorder;
  const isBusy = phase === 'starting' || phase === 'stopping';
  return (
    <View style={styles.controls}>
      {phase !== 'idle' && (
        <RecorderButton icon="retry" label="Record again" disabled={isBusy} onPress={restartTake} />
      )}
      <RecorderButton isPrimary disabled={isBusy} {...getPrimaryAction(recorder)} />
      {phase !== 'idle' && (
        <RecorderButton icon="check" label="Done" disabled={isBusy} onPress={finishTake} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
  button: { width: '33.3%', alignItems: 'center', gap: SPACING.sm },
  badgeFrame: { height: PRIMARY_SIZE, justifyContent: 'flex-end' },
});
