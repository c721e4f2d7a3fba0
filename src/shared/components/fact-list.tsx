import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/shared/theme/icons';
import { SPACING } from '@/shared/theme/metrics';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

export interface Fact {
  icon: IconName;
  title: string;
  description: string;
}

/** A card of things to know before a decision. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.fact}>
          <Icon name={icon} color="accent" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text color="textSecondary">{description}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter, paddingVertical: SPACING.gutter },
  fact: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
