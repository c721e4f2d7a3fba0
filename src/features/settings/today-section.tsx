import type { ReactNode } from 'react';

import { useSettings } from '@/application/settings/settings';
import { openAnniversaries } from '@/features/anniversary/open-anniversaries';
import { PastMemoryRow } from '@/features/past-memory/past-memory-row';
import { openPromptFilter } from '@/features/prompt-filter/open-prompt-filter';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Section } from '@/shared/components/section';

export function TodaySection(): ReactNode {
  const { anniversaryReminders } = useSettings();
  return (
    <Section title="What Today shows">
      <RowGroup>
        <ListRow icon="filter" label="Prompts that fit" onPress={openPromptFilter} />
        <ListRow
          icon="calendar"
          label="Hard dates"
          value={anniversaryReminders.length > 0 ? 'On' : 'Off'}
          onPress={openAnniversaries}
        />
        <PastMemoryRow />
      </RowGroup>
    </Section>
  );
}
