import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { IconName } from '@/shared/theme/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  const isCheckable = props.role === 'checkbox' || props.role === 'radio';
  return (
    <Touchable
      aria-checked={isCheckable ? isSelected : undefined}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.group, style]} {...props} />;
}

const useStyles = createStyleHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 240,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.accentBorder, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
