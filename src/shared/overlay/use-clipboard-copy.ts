import { setStringAsync } from 'expo-clipboard';

import { useOverlay } from './overlay-context';

/** Returns a function that copies `text` and confirms it with a toast. */
export function useClipboardCopy(): (text: string) => Promise<void> {
  const { showToast } = useOverlay();
  return async (text) => {
    await setStringAsync(text);
    showToast('Copied');
  };
}
