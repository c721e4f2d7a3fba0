import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsLocked } from '@/application/lock/use-is-locked';
import { useRuntime } from '@/application/runtime/runtime';
import { useSettings } from '@/application/settings/settings';
import { CoveredContext } from '@/shared/overlay/covered-context';

import { LockScreen } from './lock-screen';
import { PrivacyOverlay } from './privacy-overlay';
import { WindowLayer } from './window-layer';

/** Hides `children` while the journal is locked or in the app switcher. They stay mounted. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const isLocked = useIsLocked();
  const isAppActive = useStore(useRuntime().lockStore, (state) => state.isAppActive);
  const { lockEnabled } = useSettings();
  const isHidden = isLocked || (lockEnabled && !isAppActive);

  // The keyboard is a separate window, and its suggestions can repeat the writer's words.
  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <>
      {/* Without collapsable={false}, a change of these props would reparent the native views. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hiddenContent]}
      >
        <CoveredContext value={isLocked}>{children}</CoveredContext>
      </View>
      {isHidden && <WindowLayer>{isLocked ? <LockScreen /> : <PrivacyOverlay />}</WindowLayer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
