import type { Draft } from '@/domain/draft';
import { useClipboardCopy } from '@/shared/overlay/use-clipboard-copy';

/** Returns a function that copies the editor's current title and body to the clipboard. */
export function useCopyDraft(getDraft: () => Pick<Draft, 'title' | 'body'>): () => Promise<void> {
  const copyText = useClipboardCopy();
  return () => {
    const { title, body } = getDraft();
    return copyText([title, body].filter(Boolean).join('\n\n'));
  };
}
