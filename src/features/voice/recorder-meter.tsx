import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/application/runtime/runtime';
import { LEVEL_HISTORY_LENGTH } from '@/application/voice/recording-operations';
import type { RecorderPhase } from '@/application/voice/recording-store';
import { getTakeDurationSec, MAX_RECORDING_SEC } from '@/domain/voice-take';
import { Text } from '@/shared/components/text';
import { formatDuration } from '@/shared/format/duration-format';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Waveform } from './waveform';

/** About the level of a quiet room. */
const NOISE_FLOOR_DB = -55;

const PHASE_LABELS: Record<RecorderPhase, string> = {
  idle: 'Ready when you are',
  starting: 'Ready when you are',
  recording: 'Recording',
  paused: 'Paused',
  stopping: 'Finishing',
};

export function RecorderMeter(): ReactNode {
  const styles = useStyles();
  const { phase, durationMs, levelsDb } = useStore(useRuntime().recordingStore);
  const amplitudes = Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) =>
    Math.min(1, 1 - (levelsDb[index] ?? NOISE_FLOOR_DB) / NOISE_FLOOR_DB),
  );
  return (
    <View style={styles.meter}>
      <View accessible role="timer" style={styles.readout}>
        <View style={styles.phase}>
          {phase === 'recording' && <View style={styles.indicator} />}
          <Text variant="eyebrow" color={phase === 'recording' ? 'danger' : 'textMuted'}>
            {PHASE_LABELS[phase]}
          </Text>
        </View>
        <Text variant="display" style={styles.time}>
          {formatDuration(getTakeDurationSec(durationMs))}
        </Text>
        <Text variant="caption" color="textMuted">
          of {formatDuration(MAX_RECORDING_SEC)}
        </Text>
      </View>
      <Waveform amplitudes={amplitudes} activeBarCount={levelsDb.length} height={60} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  meter: { gap: SPACING.lg, marginBottom: SPACING.sm },
  readout: { alignItems: 'center' },
  phase: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  indicator: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.danger },
  time: { marginTop: SPACING.md, fontSize: 60, lineHeight: 66, fontVariant: ['tabular-nums'] },
}));
