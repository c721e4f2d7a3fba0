import type { ReactNode } from 'react';

import { hasPositiveCount } from '@/domain/statistics';
import type { TherapistSummary } from '@/domain/therapist-summary';
import { CountChart } from '@/features/journey/count-chart';
import {
  type CountTable,
  createEmotionTable,
  createStageTable,
} from '@/features/summary/summary-labels';

import { PageSection } from './page-section';

const OMITTED_STAGES_CAPTION = 'Left out, like the tagged entries';

function CountSection({ title, caption, rows }: CountTable): ReactNode {
  return (
    <PageSection title={title} caption={caption}>
      <CountChart
        rows={rows}
        description={rows.map(({ label, count }) => `${label}: ${count}`).join('. ')}
      />
    </PageSection>
  );
}

interface PreviewCountsProps {
  summary: TherapistSummary;
  /** Includes the entries that the writer left out. */
  hasTaggedEntry: boolean;
}

/**
 * When every tagged entry is unchecked, the PDF omits the stage table. Here it is marked as left
 * out instead, because removing it would move the list that the writer is tapping.
 */
export function PreviewCounts({ summary, hasTaggedEntry }: PreviewCountsProps): ReactNode {
  const stageTable = createStageTable(summary);
  return (
    <>
      {hasTaggedEntry && (
        <CountSection
          {...stageTable}
          caption={hasPositiveCount(stageTable.rows) ? stageTable.caption : OMITTED_STAGES_CAPTION}
        />
      )}
      {hasPositiveCount(summary.emotionCounts) && <CountSection {...createEmotionTable(summary)} />}
    </>
  );
}
