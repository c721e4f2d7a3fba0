import type { ReactNode } from 'react';

import { completeOnboarding } from '@/application/onboarding/complete-onboarding';
import { useOperation } from '@/application/runtime/use-operation';
import { Button } from '@/shared/components/button';
import { type Fact, FactList } from '@/shared/components/fact-list';
import { IconBadge } from '@/shared/components/icon-badge';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { useBackHandler } from '@/shared/hooks/use-back-handler';

import { PageHeading } from './page-heading';
import { PageIndicator } from './page-indicator';

const PRIVACY_FACTS: readonly Fact[] = [
  {
    icon: 'shield',
    title: 'Your journal is only on this phone',
    description:
      'There is no account and no cloud copy. If you lose the phone or delete the app, only a backup you’ve made can bring it back.',
  },
  {
    icon: 'hide',
    title: 'We never see what you write',
    description: 'Rosemary collects nothing about you.',
  },
];

export function LockChoicePage({ onBack }: { onBack: () => void }): ReactNode {
  const completion = useOperation(completeOnboarding);
  useBackHandler(onBack);
  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <>
          <PageIndicator pageName="lock" />
          <Button
            label="Not now"
            tone="plain"
            isCompact
            onPress={() => completion.mutate({ lockEnabled: false })}
          />
          {/* Last, where a double tap on the previous page's Continue lands. */}
          <Button
            label="Turn on the lock"
            onPress={() => completion.mutate({ lockEnabled: true })}
          />
        </>
      }
    >
      <PageHeading
        title="For your eyes only"
        description="With the lock on, your journal opens only with your face, fingerprint or passcode."
      >
        <IconBadge icon="lock" size={76} />
      </PageHeading>
      <FactList facts={PRIVACY_FACTS} />
    </Screen>
  );
}
