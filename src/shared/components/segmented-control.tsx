import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/shared/theme/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  trailingIcon?: IconName;
  /** Tells a screen reader what `trailingIcon` means. */
  hint?: string;
}

interface SegmentedControlProps<Value> {
  /** The name that a screen reader speaks. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few short options, all visible at once. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={segment.hint}
            style={styles.touchTarget}
            onPress={() => onChange(segment.value)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                align="center"
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {segment.label}
              </Text>
              {segment.trailingIcon && <Icon name={segment.trailingIcon} size={14} color={color} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  control: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, minWidth: 56, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: 9,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selectedSegment: { backgroundColor: colors.accent },
}));
