import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { saveLovedOne } from '@/application/loved-ones/save-loved-one';
import { useOperation } from '@/application/runtime/use-operation';
import type { LovedOne } from '@/domain/loved-one';
import { LovedOneFields } from '@/features/memorial/form/loved-one-fields';
import { Button } from '@/shared/components/button';
import { FocusedTitle } from '@/shared/components/focused-title';
import { Monogram } from '@/shared/components/monogram';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { useBackHandler } from '@/shared/hooks/use-back-handler';
import { SPACING } from '@/shared/theme/metrics';

import { PageIndicator } from './page-indicator';

interface LovedOnePageProps {
  form: UseFormReturn<LovedOne>;
  onBack: () => void;
  onContinue: () => void;
}

export function LovedOnePage({ form, onBack, onContinue }: LovedOnePageProps): ReactNode {
  const [id, name] = useWatch({ control: form.control, name: ['id', 'name'] });
  const saveOperation = useOperation(saveLovedOne, { onSuccess: onContinue });
  useBackHandler(onBack);
  return (
    <Screen
      header={
        <ScreenHeader onBack={onBack}>
          <Button
            label="Skip for now"
            tone="plain"
            isCompact
            style={styles.skipButton}
            onPress={onContinue}
          />
        </ScreenHeader>
      }
      footer={
        <>
          <PageIndicator pageName="loved-one" />
          <Button
            label="Continue"
            onPress={form.handleSubmit((lovedOne) => saveOperation.mutate(lovedOne))}
          />
        </>
      }
    >
      <Monogram id={id} name={name} size={76} />
      <View style={styles.titles}>
        <FocusedTitle variant="display">Who are you writing about?</FocusedTitle>
        <Text variant="input" color="textSecondary">
          Only if you feel ready.
        </Text>
      </View>
      <LovedOneFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skipButton: { paddingRight: 0 },
  titles: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
