import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsLocked } from '@/application/lock/use-is-locked';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { useOverlay } from '@/shared/overlay/overlay-context';

/** Replaces corrupt settings with the defaults after the unlock, and tells the writer. */
export function useSettingsRecovery(): void {
  const { showDialog } = useOverlay();
  const isLocked = useIsLocked();
  const isCorrupt = useStore(useRuntime().settingsStore, (state) => state.isCorrupt);
  const { mutate: resetSettings } = useOperation(
    ({ settingsStore }) => settingsStore.getState().resetSettings(),
    {
      onSuccess: () =>
        showDialog({
          icon: 'settings',
          title: 'Your settings were reset',
          message:
            'They couldn’t be read, but your journal is untouched. The lock and the reminder are now off. You can turn them on in Settings.',
          dismissLabel: 'OK',
        }),
    },
  );

  useEffect(() => {
    if (isCorrupt && !isLocked) resetSettings();
  }, [isCorrupt, isLocked, resetSettings]);
}
