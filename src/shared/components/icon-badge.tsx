import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/shared/theme/icons';
import { RADIUS } from '@/shared/theme/metrics';
import { useColors } from '@/shared/theme/theme';
import { type Tone, TONE_COLORS } from '@/shared/theme/tones';

import { Icon } from './icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, tone = 'accent', size = 48 }: IconBadgeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
