import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOperation } from '@/application/runtime/use-operation';
import { type Draft, getDraftPreview } from '@/domain/draft';
import { openEditor } from '@/features/editor/open-editor';
import { deleteDraft } from '@/infrastructure/storage/draft-repository';
import { Card } from '@/shared/components/card';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/format/date-format';
import { useOverlay } from '@/shared/overlay/overlay-context';
import { SPACING } from '@/shared/theme/metrics';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { showDialog, showToast } = useOverlay();
  const draftDeletion = useOperation(({ keyValueStore }) => deleteDraft(keyValueStore, draft.id), {
    onSuccess: () => showToast('Draft discarded'),
  });

  function confirmDiscard(): void {
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: 'Discard this draft?',
      message:
        'Its unsaved words can’t be brought back. Anything you already saved stays as it is.',
      actions: [{ label: 'Discard', tone: 'danger', onPress: draftDeletion.mutate }],
      dismissLabel: 'Keep it',
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable style={styles.summary} onPress={() => openEditor({ id: draft.id })}>
        <Text variant="eyebrow" color="highlightText">
          Draft · {formatDate(draft.entryDate, 'shortDayMonth')}
        </Text>
        <Text variant="excerpt" numberOfLines={1}>
          {getDraftPreview(draft)}
        </Text>
      </Touchable>
      <IconButton icon="trash" label="Discard draft" tone="muted" onPress={confirmDiscard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: SPACING.sm,
    padding: 0,
    paddingRight: SPACING.xs,
  },
  summary: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
});
