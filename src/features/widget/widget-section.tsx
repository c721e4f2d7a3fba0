import { type ReactNode, useState } from 'react';

import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Section } from '@/shared/components/section';

import { WidgetInstructionsSheet } from './widget-instructions-sheet';
import { WidgetPreview } from './widget-preview';

export function WidgetSection(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Widget">
      <WidgetPreview />
      <RowGroup>
        <ListRow icon="widget" label="How to add the widget" onPress={() => setIsSheetOpen(true)} />
      </RowGroup>
      {isSheetOpen && <WidgetInstructionsSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
