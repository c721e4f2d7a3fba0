import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useMonthlyQuota } from '@/application/entries/use-monthly-quota';
import { formatCount } from '@/domain/text';
import { openEditor } from '@/features/editor/open-editor';
import { IconButton } from '@/shared/components/icon-button';
import { TabHeader } from '@/shared/components/tab-header';
import { formatDate } from '@/shared/format/date-format';

export const JournalHeader = memo(function JournalHeader(): ReactNode {
  const monthName = formatDate(useCurrentDate(), 'month');
  const entryCount = useMonthlyQuota()?.entryCount;
  return (
    <TabHeader
      title="Journal"
      eyebrow={
        entryCount
          ? `${formatCount(entryCount, 'entry', 'entries')} in ${monthName}`
          : 'Only on this phone'
      }
    >
      <IconButton icon="calendar" label="Calendar" onPress={() => router.navigate('/calendar')} />
      <IconButton icon="edit" label="New entry" tone="primary" onPress={openEditor} />
    </TabHeader>
  );
});
