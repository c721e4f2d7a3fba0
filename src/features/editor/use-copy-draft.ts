import { setStringAsync } from 'expo-clipboard';

import type { Draft } from '@/domain/draft';
import { useOverlay } from '@/shared/overlay/overlay-context';

/** Returns a function that copies the editor's current title and body to the clipboard. */
export function useCopyDraft(getDraft: () => Pick<Draft, 'title' | 'body'>): () => Promise<void> {
  const { showToast } = useOverlay();
  return async () => {
    const { title, body } = getDraft();
    await setStringAsync([title, body].filter(Boolean).join('\n\n'));
    showToast('Copied');
  };
}
