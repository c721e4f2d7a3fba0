import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/shared/theme/icons';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/theme/metrics';
import { useColors } from '@/shared/theme/theme';
import { type Tone, TONE_COLORS } from '@/shared/theme/tones';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The name that a screen reader speaks. */
  label: string;
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'neutral',
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { background, border, foreground } = TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
