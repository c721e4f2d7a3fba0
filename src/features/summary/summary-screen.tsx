import type { ReactNode } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { isFeatureLocked } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Screen, ScreenFrame } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

import { SummaryForm } from './summary-form';

export function SummaryScreen(): ReactNode {
  const isLocked = isFeatureLocked(usePlanAccess(), 'summary');
  const header = <ScreenHeader title="For your therapist" />;
  if (isLocked) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="lock"
          title="A summary to bring along"
          message="Premium turns your moods and entries into a PDF for your therapist. You choose what goes in it."
        >
          <Button label="See Premium" onPress={() => openPaywall('summary')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <SummaryForm />
    </ScreenFrame>
  );
}
