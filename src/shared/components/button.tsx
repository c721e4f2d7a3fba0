import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/shared/theme/icons';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { useColors } from '@/shared/theme/theme';
import { type Tone, TONE_COLORS } from '@/shared/theme/tones';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** For a header or a row, where the label's font scale is capped to leave room for a title. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, border, foreground } = TONE_COLORS[tone];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.3 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  compact: { minHeight: 44 },
  label: { flexShrink: 1 },
});
