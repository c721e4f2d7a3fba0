import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState title="There’s no page here" message="Your journal is just as you left it.">
        <Button label="Go to Today" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
