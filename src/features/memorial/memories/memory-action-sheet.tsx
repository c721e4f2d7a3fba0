import type { ReactNode } from 'react';

import { copyPhotoToCover } from '@/application/loved-ones/cover-photo';
import { deleteMemory, shareMemory } from '@/application/memories/memory-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { isPhotoItem, type MemoryItem } from '@/domain/memory-item';
import { openMemoryEditor } from '@/features/memorial/memorial-routes';
import { MEMORY_NOUNS } from '@/features/memorial/memorial-text';
import { useMediaGate } from '@/features/memorial/use-media-gate';
import { ActionSheet, type SheetAction } from '@/shared/components/action-sheet';
import { useOverlay } from '@/shared/overlay/overlay-context';

interface MemoryActionSheetProps {
  item: MemoryItem;
  onOpenSheet: (sheetName: 'caption' | 'move') => void;
  onClose: () => void;
}

export function MemoryActionSheet({
  item,
  onOpenSheet,
  onClose,
}: MemoryActionSheetProps): ReactNode {
  const { showDialog, showToast } = useOverlay();
  const gateAction = useMediaGate();
  const sharing = useOperation(shareMemory);
  const deletion = useOperation(deleteMemory, { onSuccess: () => showToast('Deleted') });
  const coverChange = useOperation(copyPhotoToCover, {
    onSuccess: () => showToast('Cover changed'),
  });
  const { id, lovedOneId, kind, caption } = item;
  const noun = MEMORY_NOUNS[kind];

  function confirmDeletion(): void {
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
      gateAction({ icon: 'edit', label: captionLabel, onPress: () => onOpenSheet('caption') }),
    gateAction({ icon: 'move', label: 'Move', onPress: () => onOpenSheet('move') }),
    isPhotoItem(item) && {
      icon: 'photo',
      label: 'Use as cover',
      onPress: () => coverChange.mutate(item),
    },
    !isText && { icon: 'share', label: 'Share', onPress: () => sharing.mutate(item) },
    { icon: 'trash', label: 'Delete', isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <ActionSheet
      title={`This ${noun}`}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
