import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useOverlay } from '@/shared/overlay/overlay-context';

import type { DraftAutosave } from './use-draft-autosave';

/** Delays leaving the editor until the draft is stored, and asks first if that fails. */
export function useExitGuard({ status, flushDraft }: DraftAutosave, copyDraft: () => void): void {
  const navigation = useNavigation();
  const { showDialog } = useOverlay();

  usePreventRemove(status === 'dirty', async ({ data }) => {
    const exitEditor = (): void => navigation.dispatch(data.action);
    if (await flushDraft()) return exitEditor();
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
