import type { ReactNode } from 'react';

import { useDrafts } from '@/application/entries/use-drafts';
import { openEditor } from '@/features/editor/open-editor';
import { ListRow } from '@/shared/components/list-row';
import { formatDate } from '@/shared/format/date-format';

export function LatestDraftRow(): ReactNode {
  const draft = useDrafts()?.[0];
  if (!draft) return null;
  return (
    <ListRow
      icon="draft"
      label="Continue your draft"
      value={formatDate(draft.entryDate, 'shortDayMonth')}
      onPress={() => openEditor({ id: draft.id })}
    />
  );
}
