import { useOverlay } from '@/shared/overlay/overlay-context';

/** Returns a function that asks before `onDiscard` drops what the writer typed. */
export function useDiscardDialog(): (onDiscard: () => void) => void {
  const { showDialog } = useOverlay();
  return (onDiscard) =>
    showDialog({
      icon: 'draft',
      title: 'Leave without saving?',
      actions: [{ label: 'Discard changes', tone: 'danger', onPress: onDiscard }],
      dismissLabel: 'Keep editing',
    });
}
