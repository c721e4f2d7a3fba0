import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useIsCovered } from '@/shared/overlay/covered-context';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role by default, and pressed and disabled feedback. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  // A hardware keyboard can focus and press a control under the lock screen.
  const isCovered = useIsCovered();
  return (
    <Pressable
      role="button"
      disabled={isCovered || disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
