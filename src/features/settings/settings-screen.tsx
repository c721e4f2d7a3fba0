import type { ReactNode } from 'react';

import { BackupRow } from '@/features/backup/backup-row';
import { EraseRow } from '@/features/erase/erase-row';
import { LockRows } from '@/features/lock/lock-rows';
import { SubscriptionSection } from '@/features/paywall/subscription-section';
import { ReminderRows } from '@/features/reminder/reminder-rows';
import { WidgetSection } from '@/features/widget/widget-section';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Section } from '@/shared/components/section';

import { AboutSection } from './about-section';
import { AppearanceSection } from './appearance-section';
import { TodaySection } from './today-section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <RowGroup>
        <LockRows />
        <ReminderRows />
      </RowGroup>
      <TodaySection />
      <AppearanceSection />
      <WidgetSection />
      <SubscriptionSection />
      <Section title="Your journal">
        <RowGroup>
          <BackupRow />
          <EraseRow />
        </RowGroup>
      </Section>
      <AboutSection />
    </Screen>
  );
}
