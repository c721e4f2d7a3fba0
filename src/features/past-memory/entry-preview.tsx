import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Entry } from '@/domain/entry';
import { createExcerpt } from '@/domain/search';
import { Button } from '@/shared/components/button';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';

import { PreviewPanel } from './preview-panel';

export function EntryPreview({ entry }: { entry: Entry }): ReactNode {
  return (
    <>
      <PreviewPanel caption={formatDate(entry.entryDate, 'longDate')}>
        {entry.title !== '' && <Text variant="subheading">{entry.title}</Text>}
        <Text variant="excerpt">{createExcerpt(entry.body)}</Text>
      </PreviewPanel>
      <Button
        label="Read the entry"
        tone="accent"
        isCompact
        onPress={() => router.navigate(`/entry/${entry.id}`)}
      />
    </>
  );
}
