import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sprig } from '@/shared/illustrations/sprig';

/** What the app switcher shows while the lock is on. */
export function PrivacyOverlay(): ReactNode {
  return (
    <View style={styles.overlay}>
      <Sprig height={190} hasBlossoms />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
