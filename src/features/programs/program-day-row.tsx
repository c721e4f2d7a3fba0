import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ProgramPrompt } from '@/domain/program';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook, useColors } from '@/shared/theme/theme';
import { type Tone, TONE_COLORS } from '@/shared/theme/tones';

type DayStatus = 'written' | 'pending' | 'upcoming' | 'locked';

const MARKER_TONES: Record<DayStatus, Tone> = {
  written: 'accent',
  pending: 'primary',
  upcoming: 'neutral',
  locked: 'neutral',
};

export interface ProgramDayRowProps {
  prompt: ProgramPrompt;
  /** A locked day shows its title in place of its prompt. */
  status: DayStatus;
  onPress?: () => void;
}

function DayMarker({ day, status }: { day: number; status: DayStatus }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { background, border, foreground } = TONE_COLORS[MARKER_TONES[status]];
  return (
    <View
      style={[styles.marker, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      {status === 'written' ? (
        <Icon name="check" size={18} color={foreground} />
      ) : (
        <Text variant="caption" color={foreground} maxFontSizeMultiplier={1.4}>
          {day}
        </Text>
      )}
    </View>
  );
}

export function ProgramDayRow({ prompt, status, onPress }: ProgramDayRowProps): ReactNode {
  const styles = useStyles();
  const text = status === 'locked' ? prompt.title : prompt.text;
  const label = `Day ${prompt.programDay}${status === 'written' ? ', written' : ''}: ${text}`;
  const content = (
    <>
      <DayMarker day={prompt.programDay} status={status} />
      <Text
        variant="excerpt"
        color={status === 'pending' ? 'textPrimary' : 'textSecondary'}
        style={styles.text}
      >
        {text}
      </Text>
      {status === 'locked' && <Icon name="lock" size={18} color="textMuted" />}
      {onPress && <Icon name="chevronRight" size={20} color="textMuted" />}
    </>
  );
  if (!onPress) {
    // tabIndex lets a hardware keyboard scroll through the read-only rows.
    return (
      <View accessible tabIndex={0} role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  text: { flex: 1, paddingTop: 2 },
}));
