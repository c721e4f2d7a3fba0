import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  deleteAnniversaryReminder,
  saveAnniversaryReminder,
} from '@/application/anniversary/anniversary-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { useSettings } from '@/application/settings/settings';
import type { LovedOne } from '@/domain/loved-one';
import { useNotificationPermission } from '@/features/reminder/use-notification-permission';
import { ListRow } from '@/shared/components/list-row';
import { SwitchRow } from '@/shared/components/switch-row';

import { formatAnnualDates } from './anniversary-text';

export function AnniversarySwitches({ lovedOne }: { lovedOne: LovedOne }): ReactNode {
  const { id: lovedOneId, birthDate, deathDate } = lovedOne;
  const { anniversaryReminders } = useSettings();
  const { isDenied, showDeniedDialog } = useNotificationPermission();
  const reminderDeletion = useOperation(deleteAnniversaryReminder);
  const reminderSave = useOperation(saveAnniversaryReminder, {
    onSuccess: (isSaved) => {
      if (!isSaved) showDeniedDialog();
    },
  });
  const reminder = anniversaryReminders.find((candidate) => candidate.lovedOneId === lovedOneId);

  if (birthDate === null && deathDate === null) {
    return (
      <ListRow
        icon="calendar"
        label="Add a date"
        description="Their page has none yet"
        onPress={() => router.navigate({ pathname: '/loved-one-form', params: { id: lovedOneId } })}
      />
    );
  }
  return (
    <>
      <SwitchRow
        icon="calendar"
        label="Mark their dates"
        description={formatAnnualDates(lovedOne)}
        value={reminder !== undefined}
        onChange={(isEnabled) =>
          isEnabled
            ? reminderSave.mutate({ lovedOneId, notificationEnabled: false })
            : reminderDeletion.mutate(lovedOneId)
        }
      />
      {reminder && (
        <SwitchRow
          icon="bell"
          label="Notify me"
          description="Three days before, with no name"
          value={reminder.notificationEnabled}
          onChange={(notificationEnabled) =>
            reminderSave.mutate({ lovedOneId, notificationEnabled })
          }
        />
      )}
      {reminder?.notificationEnabled && isDenied && !reminderSave.isPending && (
        <ListRow
          icon="warning"
          iconColor="highlightText"
          label="Allow notifications"
          description="Your phone is blocking them"
          onPress={showDeniedDialog}
        />
      )}
    </>
  );
}
