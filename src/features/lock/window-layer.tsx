import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createStyleHook } from '@/shared/theme/theme';

/** An opaque layer over the whole window. */
export function WindowLayer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const layer = <View style={styles.layer}>{children}</View>;
  // iOS presents the share sheet and the system pickers above the root view.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{layer}</FullWindowOverlay> : layer;
}

const useStyles = createStyleHook((colors) => ({
  layer: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
