import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { completeOnboarding } from '@/application/onboarding/complete-onboarding';
import { useOperation } from '@/application/runtime/use-operation';
import { Button } from '@/shared/components/button';
import { FocusedTitle } from '@/shared/components/focused-title';
import { IconBadge } from '@/shared/components/icon-badge';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { useBackHandler } from '@/shared/hooks/use-back-handler';
import { SPACING } from '@/shared/theme/metrics';

import { PageIndicator } from './page-indicator';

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
            label="Turn on the lock"
            onPress={() => completion.mutate({ lockEnabled: true })}
          />
          <Button
            label="Not now"
            tone="plain"
            onPress={() => completion.mutate({ lockEnabled: false })}
          />
        </>
      }
    >
      <IconBadge icon="lock" size={76} />
      <View style={styles.titles}>
        <FocusedTitle variant="display">For your eyes only</FocusedTitle>
        <Text variant="input" color="textSecondary">
          With the lock on, your journal opens only with your face, fingerprint or passcode.
        </Text>
      </View>
      <RowGroup>
        <ListRow
          icon="shield"
          label="Your journal is only on this phone"
          description="There is no account and no cloud copy. If you lose the phone or delete the app, the journal goes with it."
        />
        <ListRow
          icon="hide"
          label="We never see what you write"
          description="Rosemary collects nothing about you."
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ titles: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
