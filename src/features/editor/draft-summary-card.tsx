import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Runtime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { Card } from '@/shared/components/card';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { useOverlay } from '@/shared/overlay/overlay-context';
import { SPACING } from '@/shared/theme/metrics';

interface DraftSummaryCardProps {
  eyebrow: string;
  previewText: string;
  style?: StyleProp<ViewStyle>;
  onOpen: () => void;
  deleteDraft: (runtime: Runtime) => Promise<void>;
}

/** Opens a draft, or discards it after confirmation. */
export function DraftSummaryCard({
  eyebrow,
  previewText,
  style,
  onOpen,
  deleteDraft,
}: DraftSummaryCardProps): ReactNode {
  const { showDialog, showToast } = useOverlay();
  const draftDeletion = useOperation(deleteDraft, {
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
    <Card style={[styles.card, style]}>
      <Touchable style={styles.summary} onPress={onOpen}>
        <Text variant="eyebrow" color="highlightText">
          {eyebrow}
        </Text>
        <Text variant="excerpt" numberOfLines={1}>
          {previewText}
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
    padding: 0,
    paddingRight: SPACING.xs,
  },
  summary: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
});
