import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { saveLovedOne } from '@/application/loved-ones/save-loved-one';
import { useOperation } from '@/application/runtime/use-operation';
import type { LovedOne } from '@/domain/loved-one';
import { LovedOneFields } from '@/features/memorial/form/loved-one-fields';
import { Button } from '@/shared/components/button';
import { Monogram } from '@/shared/components/monogram';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { useBackHandler } from '@/shared/hooks/use-back-handler';

import { PageHeading } from './page-heading';
import { PageIndicator } from './page-indicator';

interface LovedOnePageProps {
  form: UseFormReturn<LovedOne>;
  onBack: () => void;
  onContinue: () => void;
}

export function LovedOnePage({ form, onBack, onContinue }: LovedOnePageProps): ReactNode {
  const [id, name] = useWatch({ control: form.control, name: ['id', 'name'] });
  const { isDirty } = useFormState({ control: form.control });
  const isFormEmpty = name === '' && !isDirty;
  const saveOperation = useOperation(saveLovedOne, { onSuccess: onContinue });
  const submitForm = form.handleSubmit((lovedOne) => saveOperation.mutate(lovedOne));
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
          <Button label="Continue" onPress={isFormEmpty ? onContinue : submitForm} />
        </>
      }
    >
      <PageHeading title="Who are you writing about?" description="Only if you feel ready.">
        <Monogram id={id} name={name} size={76} />
      </PageHeading>
      <LovedOneFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skipButton: { paddingRight: 0 } });
