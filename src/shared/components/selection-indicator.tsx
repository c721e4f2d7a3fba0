import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Icon } from './icon';

export function SelectionIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.selectedCircle]}>
      {isSelected && <Icon name="check" size={15} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selectedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
