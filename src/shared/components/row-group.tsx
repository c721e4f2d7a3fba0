import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from './card';

/** One card of `ListRow`s. Each row draws its top border, and the first one is clipped here. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactNode {
  return (
    <Card style={[styles.card, style]} {...props}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  rows: { marginTop: -1 },
});
