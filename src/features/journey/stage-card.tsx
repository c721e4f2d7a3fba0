import type { ReactNode } from 'react';

import { STAGE_LABELS } from '@/content/labels';
import { hasPositiveCount, type StageCount } from '@/domain/statistics';
import { formatCount } from '@/domain/text';
import { Card } from '@/shared/components/card';

import { CardHeading } from './card-heading';
import { CountChart } from './count-chart';

export function StageCard({ stageCounts }: { stageCounts: readonly StageCount[] }): ReactNode {
  const rows = stageCounts.map(({ stage, count }) => ({ label: STAGE_LABELS[stage], count }));
  const rowDescriptions = rows.map(
    ({ label, count }) => `${label}: ${formatCount(count, 'entry', 'entries')}`,
  );
  const hasStages = hasPositiveCount(rows);
  return (
    <Card>
      <CardHeading
        title="Stages you named"
        description={
          hasStages
            ? 'They come in any order, or not at all.'
            : 'If you tag an entry with a stage, it shows here.'
        }
      />
      {hasStages && (
        <CountChart rows={rows} description={['Stage chart', ...rowDescriptions].join('. ')} />
      )}
    </Card>
  );
}
