import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MONOGRAM_COLORS } from '@/shared/theme/colors';
import { RADIUS } from '@/shared/theme/metrics';

import { Icon } from './icon';
import { Text } from './text';

interface MonogramProps {
  /** A UUID, whose first digits select the color. */
  id: string;
  name: string;
  size: number;
}

export function Monogram({ id, name, size }: MonogramProps): ReactNode {
  const { backgrounds } = MONOGRAM_COLORS;
  const backgroundColor = backgrounds[parseInt(id.slice(0, 4), 16) % backgrounds.length];
  const [initial] = name.trim().normalize();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <View style={[styles.ring, { inset: size * 0.06 }]} />
      {initial ? (
        <Text
          variant="display"
          allowFontScaling={false}
          style={[
            styles.initial,
            { fontSize: size * 0.46, lineHeight: size * 0.6, marginTop: size * 0.1 },
          ]}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="heart" size={size * 0.36} color="onHero" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: MONOGRAM_COLORS.foreground,
    opacity: 0.4,
  },
  initial: { color: MONOGRAM_COLORS.foreground },
});
