import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteJournalEntry } from '@/application/entries/delete-journal-entry';
import { findVisibleEntry } from '@/application/entries/find-visible-entry';
import { useDrafts } from '@/application/entries/use-drafts';
import { usePlanAccess } from '@/application/plan/plan-access';
import { useOperation } from '@/application/runtime/use-operation';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { openEditor } from '@/features/editor/open-editor';
import { UnavailableEntryPage } from '@/features/editor/unavailable-entry-page';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { Notice } from '@/shared/components/notice';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { useOverlay } from '@/shared/overlay/overlay-context';

import { EntryContent } from './entry-content';

export function EntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { earliestVisibleDate } = usePlanAccess();
  const { showDialog, showToast } = useOverlay();
  const result = useScreenQuery(['entry', id, earliestVisibleDate], (runtime) =>
    findVisibleEntry(runtime, id),
  );
  const hasDraft = useDrafts()?.some((draft) => draft.id === id);
  const entryDeletion = useOperation(deleteJournalEntry, {
    onSuccess: () => showToast('Entry deleted'),
  });
  // This onSuccess does not run once the screen is closed, so it never closes another one.
  const deleteEntry = (): void => entryDeletion.mutate(id, { onSuccess: navigateBack });

  function confirmDeletion(): void {
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Delete this entry?',
      message: 'It will be removed from this phone and can’t be brought back.',
      actions: [{ label: 'Delete entry', tone: 'danger', onPress: deleteEntry }],
      dismissLabel: 'Keep it',
    });
  }

  if (!result || entryDeletion.isSuccess) return <Screen header={<ScreenHeader />} />;
  if (result.status !== 'available') return <UnavailableEntryPage status={result.status} />;
  return (
    <Screen
      header={
        <ScreenHeader>
          <IconButton icon="trash" label="Delete" onPress={confirmDeletion} />
          <Button
            label="Edit"
            icon="edit"
            tone="accent"
            isCompact
            onPress={() => openEditor({ id })}
          />
        </ScreenHeader>
      }
    >
      {hasDraft && (
        <Notice
          icon="draft"
          title="You have unsaved changes"
          message="Tap Edit to pick them up again."
        />
      )}
      <EntryContent entry={result.entry} />
    </Screen>
  );
}
