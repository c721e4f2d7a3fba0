import { copyPhotoToCover } from '@/application/loved-ones/cover-photo';
import { deleteMemory, shareMemory } from '@/application/memories/memory-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { isPhotoItem, type MemoryItem, type MemoryKind } from '@/domain/memory-item';
import { openMemoryEditor } from '@/features/memorial/memorial-routes';
import { useMediaGate } from '@/features/memorial/use-media-gate';
import type { SheetAction } from '@/shared/components/action-sheet';
import { useOverlay } from '@/shared/overlay/overlay-context';

export const MEMORY_NOUNS: Record<MemoryKind, string> = {
  photo: 'photo',
  voice: 'voice note',
  text: 'memory',
};

/** Returns the menu actions that apply to `item`. */
export function useMemoryActions(
  item: MemoryItem,
  openSheet: (sheetName: 'caption' | 'move') => void,
): SheetAction[] {
  const { showDialog, showToast } = useOverlay();
  const gateAction = useMediaGate();
  const sharing = useOperation(shareMemory);
  const deletion = useOperation(deleteMemory, { onSuccess: () => showToast('Deleted') });
  const coverChange = useOperation(copyPhotoToCover, {
    onSuccess: () => showToast('Cover changed'),
  });
  const { id, lovedOneId, kind, caption } = item;

  function shareItem(): void {
    if (!sharing.isPending) sharing.mutate(item);
  }

  function confirmDeletion(): void {
    const noun = MEMORY_NOUNS[kind];
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: `Delete this ${noun}?`,
      message: 'It will be removed from Rosemary and can’t be brought back.',
      actions: [{ label: `Delete ${noun}`, tone: 'danger', onPress: () => deletion.mutate(item) }],
      dismissLabel: 'Keep it',
    });
  }

  const isText = kind === 'text';
  const captionLabel = caption ? 'Edit caption' : 'Add a caption';
  const actions: (SheetAction | false)[] = [
    isText && { icon: 'edit', label: 'Edit', onPress: () => openMemoryEditor({ lovedOneId, id }) },
    !isText &&
      gateAction({ icon: 'edit', label: captionLabel, onPress: () => openSheet('caption') }),
    gateAction({ icon: 'move', label: 'Move', onPress: () => openSheet('move') }),
    isPhotoItem(item) && {
      icon: 'photo',
      label: 'Use as cover',
      onPress: () => coverChange.mutate(item),
    },
    !isText && { icon: 'share', label: 'Share', onPress: shareItem },
    { icon: 'trash', label: 'Delete', isDestructive: true, onPress: confirmDeletion },
  ];
  return actions.filter((action) => action !== false);
}
