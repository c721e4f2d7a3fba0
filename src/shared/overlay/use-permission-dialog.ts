import { openSettings } from 'expo-linking';

import { type DialogOptions, useOverlay } from './overlay-context';

type PermissionExplanation = Required<Pick<DialogOptions, 'icon' | 'title' | 'message'>>;

/** Returns a function that explains a denied permission and offers the system settings. */
export function usePermissionDialog(): (explanation: PermissionExplanation) => void {
  const { showDialog } = useOverlay();
  return (explanation) =>
    showDialog({
      ...explanation,
      actions: [{ label: 'Open settings', onPress: () => void openSettings() }],
      dismissLabel: 'Not now',
    });
}
