import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useRuntime } from '@/application/runtime/runtime';
import { addDays } from '@/domain/calendar-date';
import type { Draft } from '@/domain/draft';
import { convertToLocalDateTime } from '@/domain/local-time';
import { Chip, ChipGroup } from '@/shared/components/chip';
import { Text } from '@/shared/components/text';

const CUTOFF_TIME = '04:00';

/** Moves an entry that is written shortly after midnight to the previous date. */
export function YesterdayShortcut({ control }: { control: Control<Draft> }): ReactNode {
  const { clock } = useRuntime();
  const { field } = useController({ control, name: 'entryDate' });
  const { date, time } = convertToLocalDateTime(clock.getEpochMs(), clock);
  if (time >= CUTOFF_TIME || field.value !== date) return null;
  return (
    <ChipGroup style={styles.row}>
      <Text variant="caption" color="textMuted">
        Still up? You can date this
      </Text>
      <Chip label="Yesterday" icon="history" onPress={() => field.onChange(addDays(date, -1))} />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', justifyContent: 'space-between' },
});
