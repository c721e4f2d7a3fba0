import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useOverlay } from '@/shared/overlay/overlay-context';

import type { DraftAutosave } from './use-draft-autosave';

/** Delays leaving the editor until the draft is stored, and asks first if that fails. */
export function useExitGuard({ status, flushDraft }: DraftAutosave, copyDraft: () => void): void {
  const navigation = useNavigation();
  const { showDialog } = useOverlay();
  const isFlushingRef = useRef(false);

  usePreventRemove(status === 'dirty', async ({ data }) => {
    // A second tap on Close during the write would also close the screen below the editor.
    if (isFlushingRef.current) return;
    isFlushingRef.current = true;
    const isStored = await flushDraft();
    isFlushingRef.current = false;

    const exitEditor = (): void => navigation.dispatch(data.action);
    if (isStored) return exitEditor();
    showDialog({
      icon: 'warning',
      tone: 'danger',
      title: 'Your latest words aren’t saved',
      message: 'If you leave now, they will be lost. You can copy them somewhere safe first.',
      actions: [
        { label: 'Copy my words', onPress: copyDraft },
        { label: 'Leave without them', tone: 'danger', onPress: exitEditor },
      ],
      dismissLabel: 'Keep writing',
    });
  });
}
