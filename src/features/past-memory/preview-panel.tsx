import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/text';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

export function PreviewPanel({
  caption,
  children,
}: PropsWithChildren<{ caption: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {children}
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
