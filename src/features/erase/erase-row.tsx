import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/shared/components/list-row';

export function EraseRow(): ReactNode {
  return (
    <ListRow
      icon="trash"
      label="Erase all data"
      isDestructive
      onPress={() => router.navigate('/erase')}
    />
  );
}
