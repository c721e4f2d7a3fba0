import { type ReactNode, useState } from 'react';

import { useErrorDialog } from '@/application/errors/use-error-dialog';
import { setCoverPhoto } from '@/application/loved-ones/cover-photo';
import { readPageContents, removeLovedOne } from '@/application/loved-ones/remove-loved-one';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import type { LovedOne } from '@/domain/loved-one';
import { openAnniversaries } from '@/features/anniversary/open-anniversaries';
import { openLovedOneForm } from '@/features/memorial/memorial-routes';
import { formatRemovalMessage } from '@/features/memorial/memorial-text';
import { ActionSheet, type SheetAction } from '@/shared/components/action-sheet';
import { IconButton } from '@/shared/components/icon-button';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { useOverlay } from '@/shared/overlay/overlay-context';

interface PageMenuButtonProps {
  lovedOne: LovedOne;
  onPickCover: () => void;
}

export function PageMenuButton({ lovedOne, onPickCover }: PageMenuButtonProps): ReactNode {
  const { id, name, coverPhotoPath } = lovedOne;
  const runtime = useRuntime();
  const { showDialog, showToast } = useOverlay();
  const showErrorDialog = useErrorDialog();
  const [isOpen, setIsOpen] = useState(false);
  const coverRemoval = useOperation(() => setCoverPhoto(runtime, id, null));
  const pageRemoval = useOperation(removeLovedOne, {
    onSuccess: () => {
      showToast('Page removed');
      navigateBack();
    },
  });

  function confirmCoverRemoval(): void {
    showDialog({
      icon: 'photo',
      title: 'Remove the cover photo?',
      message: 'An illustration will take its place.',
      actions: [{ label: 'Remove', tone: 'danger', onPress: coverRemoval.mutate }],
      dismissLabel: 'Keep it',
    });
  }

  async function confirmPageRemoval(): Promise<void> {
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Remove this page?',
      message: formatRemovalMessage(await readPageContents(runtime, lovedOne)),
      actions: [{ label: 'Remove page', tone: 'danger', onPress: () => pageRemoval.mutate(id) }],
      dismissLabel: 'Keep it',
    });
  }

  const hasCover = coverPhotoPath !== null;
  const actions: (SheetAction | false)[] = [
    { icon: 'edit', label: 'Edit name and dates', onPress: () => openLovedOneForm(id) },
    { icon: 'calendar', label: 'Hard dates', onPress: () => openAnniversaries(id) },
    {
      icon: 'photo',
      label: hasCover ? 'Change cover photo' : 'Choose a cover photo',
      onPress: onPickCover,
    },
    hasCover && { icon: 'hide', label: 'Remove cover photo', onPress: confirmCoverRemoval },
    {
      icon: 'trash',
      label: 'Remove this page',
      isDestructive: true,
      onPress: () => void confirmPageRemoval().catch(showErrorDialog),
    },
  ];

  return (
    <>
      <IconButton icon="more" label="Page options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={name}
          actions={actions.filter((action) => action !== false)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
