import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Draft, getDraftPreview } from '@/domain/draft';
import { DraftSummaryCard } from '@/features/editor/draft-summary-card';
import { openEditor } from '@/features/editor/open-editor';
import { deleteDraft } from '@/infrastructure/storage/draft-repository';
import { formatDate } from '@/shared/format/date-format';
import { SPACING } from '@/shared/theme/metrics';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  return (
    <DraftSummaryCard
      eyebrow={`Draft · ${formatDate(draft.entryDate, 'shortDayMonth')}`}
      previewText={getDraftPreview(draft)}
      style={styles.card}
      onOpen={() => openEditor({ id: draft.id })}
      deleteDraft={({ keyValueStore }) => deleteDraft(keyValueStore, draft.id)}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm } });
