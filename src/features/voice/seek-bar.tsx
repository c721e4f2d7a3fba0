import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDuration } from '@/shared/format/duration-format';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';

import { Waveform } from './waveform';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_FRACTION = 0.1;

interface SeekBarProps {
  /** A UUID, which determines the bars. They are decorative and do not measure the audio. */
  id: string;
  label: string;
  positionSec: number;
  /** Null disables seeking. */
  durationSec: number | null;
  /** Receives the position under the finger during a drag, and null when the drag ends. */
  onScrub: (positionSec: number | null) => void;
  onSeek: (positionSec: number) => void;
}

/** Returns one amplitude for each of the 32 hex digits of `id`. */
function createAmplitudes(id: string): number[] {
  return [...id.replaceAll('-', '')].map((digit, index) => {
    const variation = Math.abs(Math.sin(index * index + parseInt(digit, 16)));
    const envelope = Math.sin((Math.PI * (index + 3)) / 37);
    return 0.18 + 0.82 * variation * envelope;
  });
}

export function SeekBar({
  id,
  label,
  positionSec,
  durationSec,
  onScrub,
  onSeek,
}: SeekBarProps): ReactNode {
  const [width, setWidth] = useState(1);
  const amplitudes = useMemo(() => createAmplitudes(id), [id]);
  const waveform = (
    <Waveform
      amplitudes={amplitudes}
      activeBarCount={durationSec ? Math.ceil((positionSec / durationSec) * amplitudes.length) : 0}
      height={30}
    />
  );
  if (!durationSec) return <View style={styles.track}>{waveform}</View>;

  const getPositionSec = (fraction: number): number =>
    Math.min(1, Math.max(0, fraction)) * durationSec;
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(({ x }) => onScrub(getPositionSec(x / width)))
      .onEnd(({ x }, isCompleted) => {
        if (isCompleted) onSeek(getPositionSec(x / width));
      })
      .onFinalize(() => onScrub(null)),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd(({ x }) => onSeek(getPositionSec(x / width))),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(
            getPositionSec(positionSec / durationSec + direction * ACCESSIBILITY_STEP_FRACTION),
          );
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        {waveform}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
