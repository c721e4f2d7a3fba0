import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/shared/theme/icons';
import { SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Icon } from './icon';
import { Text } from './text';

/** A read-only label. `Chip` is the pressable counterpart. */
export function Tag({ label, icon }: { label: string; icon?: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={16} color="textSecondary" />}
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 7,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
}));
