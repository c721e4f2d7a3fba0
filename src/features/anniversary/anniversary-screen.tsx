import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLovedOnes } from '@/application/loved-ones/use-loved-ones';
import { Button } from '@/shared/components/button';
import { EmptyState } from '@/shared/components/empty-state';
import { Monogram } from '@/shared/components/monogram';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { AnniversarySwitches } from './anniversary-switches';

export function AnniversaryScreen(): ReactNode {
  const { lovedOneId } = useLocalSearchParams<{ lovedOneId?: string }>();
  const lovedOnes = useLovedOnes()?.filter(({ id }) => !lovedOneId || id === lovedOneId);
  const header = <ScreenHeader title="Hard dates" />;

  if (!lovedOnes) return <Screen header={header} />;
  if (lovedOnes.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Birthdays and anniversaries"
          message="Make a page for someone, and Rosemary can tell you gently when their dates are near."
        >
          <Button
            label="Add someone"
            icon="add"
            onPress={() => router.navigate('/loved-one-form')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Text color="textSecondary">
        In the week before a birthday or anniversary, Today shows one quiet card with a prompt.
        Journey marks the day on your chart.
      </Text>
      {lovedOnes.map((lovedOne) => (
        <RowGroup key={lovedOne.id}>
          <View style={styles.identity}>
            <Monogram id={lovedOne.id} name={lovedOne.name} size={40} />
            <Text role="heading" variant="heading" style={styles.name}>
              {lovedOne.name}
            </Text>
          </View>
          <AnniversarySwitches lovedOne={lovedOne} />
        </RowGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 14 },
  name: { flex: 1 },
});
