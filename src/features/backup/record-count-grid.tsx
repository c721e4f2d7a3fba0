import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordCounts } from '@/domain/backup/journal-records';
import { formatNumber } from '@/domain/text';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { listCountedKinds } from './record-kinds';

export function RecordCountGrid({ counts }: { counts: RecordCounts }): ReactNode {
  return (
    <Card style={styles.grid}>
      {listCountedKinds(counts).map(({ key, count, singular, plural }) => (
        <View key={key} accessible style={styles.cell}>
          <Text variant="title">{formatNumber(count)}</Text>
          <Text variant="label" color="textMuted">
            {count === 1 ? singular : plural}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  cell: { minWidth: '33%', maxWidth: '100%', paddingRight: SPACING.xs },
});
