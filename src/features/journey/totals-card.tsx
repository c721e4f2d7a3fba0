import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/domain/text';
import { Card } from '@/shared/components/card';
import { Text } from '@/shared/components/text';

import { formatScore } from './series-labels';
import type { JourneyStatistics } from './use-journey-statistics';

function Total({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.total}>
      <Text variant="title" color="accent">
        {value}
      </Text>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

export function TotalsCard({ statistics }: { statistics: JourneyStatistics }): ReactNode {
  const { averageScore, entryCount, entryDayCount } = statistics;
  return (
    <Card style={styles.card}>
      {averageScore !== null && (
        <Total label="Average mood" value={`${formatScore(averageScore)} of 5`} />
      )}
      <Total label="Entries" value={formatNumber(entryCount)} />
      <Total label="Days you wrote" value={formatNumber(entryDayCount)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, alignItems: 'center' },
});
