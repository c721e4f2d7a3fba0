import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLastBackupDate } from '@/application/backup/use-backup-reminder';
import { useCurrentDate } from '@/application/date/use-current-date';
import { useIsLocked } from '@/application/lock/use-is-locked';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { getSettings, updateSettings } from '@/application/settings/settings';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';
import { SPACING } from '@/shared/theme/metrics';

/** Render it only while `useIsBackupReminderDue` is true: rendering uses up the month's reminder. */
export function BackupReminderCard(): ReactNode {
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const isLocked = useIsLocked();
  const lastBackupDate = useLastBackupDate();
  const { mutate: saveSettings } = useOperation(updateSettings);

  useEffect(() => {
    if (isLocked || getSettings(runtime).backupReminderShownOn === currentDate) return;
    // After a failed write the reminder appears again tomorrow, which needs no message.
    updateSettings(runtime, { backupReminderShownOn: currentDate }).catch(() => undefined);
  }, [runtime, currentDate, isLocked]);

  return (
    <Card>
      <View style={styles.summary}>
        <IconBadge icon="archive" size={40} />
        <View style={styles.texts}>
          <Text role="heading" variant="subheading">
            Keep a copy somewhere safe
          </Text>
          <Text variant="caption" color="textSecondary">
            {lastBackupDate
              ? `What you’ve added since ${formatDate(lastBackupDate, 'longDate')} is only on this phone.`
              : 'Your journal lives only on this phone.'}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Make a backup"
          tone="accent"
          isCompact
          style={styles.action}
          onPress={() => router.navigate('/backup/create')}
        />
        <Button
          label="Not this month"
          tone="muted"
          isCompact
          style={styles.action}
          onPress={() =>
            saveSettings({
              backupReminderDismissedOn: currentDate,
              todayCardDismissedOn: currentDate,
            })
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
