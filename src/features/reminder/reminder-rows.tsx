import { type ReactNode, useState } from 'react';

import { enableReminder, setReminderTime } from '@/application/reminder/reminder-operations';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { useSettings } from '@/application/settings/settings';
import { ListRow } from '@/shared/components/list-row';
import { SwitchRow } from '@/shared/components/switch-row';
import { formatTime } from '@/shared/format/date-format';

import { useNotificationPermission } from './use-notification-permission';

export function ReminderRows(): ReactNode {
  const { DateTimePicker } = useRuntime();
  const { reminderTime } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { isDenied, showDeniedDialog } = useNotificationPermission();
  const timeUpdate = useOperation(setReminderTime);
  const enableOperation = useOperation(enableReminder, {
    onSuccess: (isGranted) => {
      if (!isGranted) showDeniedDialog();
    },
  });
  const isEnabled = reminderTime !== null;

  return (
    <>
      <SwitchRow
        icon="bell"
        label="Daily reminder"
        description={isEnabled ? 'Never mentions grief or a name' : undefined}
        value={isEnabled}
        onChange={() => (isEnabled ? timeUpdate.mutate(null) : enableOperation.mutate())}
      />
      {isEnabled && (
        <ListRow
          icon="clock"
          label="Reminder time"
          value={`Around ${formatTime(reminderTime)}`}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isEnabled && isDenied && !enableOperation.isPending && (
        <ListRow
          icon="warning"
          iconColor="highlightText"
          label="Allow notifications"
          description="Your phone is blocking the reminder"
          onPress={showDeniedDialog}
        />
      )}
      {isEnabled && isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          initialValue={reminderTime}
          onConfirm={timeUpdate.mutate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
