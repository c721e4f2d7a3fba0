import { SymbolView } from 'expo-symbols';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import { type IconName, ICONS } from '@/shared/theme/icons';
import { useColors } from '@/shared/theme/theme';

/** An SF Symbol fills its frame, whereas a Material Symbol includes padding. */
const SF_SYMBOL_SCALE = 0.84;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'textPrimary',
}: IconProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [sfSymbol, materialSymbol] = ICONS[name];
  // expo-symbols draws a Material Symbol as text, which the system's font scale would enlarge.
  const symbolSize = Platform.OS === 'ios' ? size * SF_SYMBOL_SCALE : size / fontScale;
  const frame = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.centered, frame]}>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={symbolSize}
        tintColor={colors[color]}
        style={Platform.OS === 'android' && [styles.centered, frame]}
      />
    </View>
  );
});

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
