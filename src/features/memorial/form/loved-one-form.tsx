import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { saveLovedOne } from '@/application/loved-ones/save-loved-one';
import { useLovedOneForm } from '@/application/loved-ones/use-loved-one-form';
import { useOperation } from '@/application/runtime/use-operation';
import type { LovedOne } from '@/domain/loved-one';
import { Wreath } from '@/features/memorial/cover/wreath';
import { useDiscardDialog } from '@/features/memorial/use-discard-dialog';
import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { HERO_CORNERS, SPACING } from '@/shared/theme/metrics';

import { LovedOneFields } from './loved-one-fields';

export function LovedOneForm({ savedLovedOne }: { savedLovedOne?: LovedOne }): ReactNode {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();
  const form = useLovedOneForm(savedLovedOne);
  const [id, name] = useWatch({ control: form.control, name: ['id', 'name'] });
  const { mutate, isPending, isSuccess } = useOperation(saveLovedOne);
  const isNew = savedLovedOne === undefined;

  usePreventRemove(form.formState.isDirty && !isSuccess, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  // Navigating in an effect lets the guard above turn off first.
  useEffect(() => {
    if (!isSuccess) return;
    if (isNew) router.replace(`/loved-one/${id}`);
    else navigateBack();
  }, [isSuccess, isNew, id]);

  return (
    <Screen
      header={<ScreenHeader backIcon="close" />}
      footer={
        <Button
          label={isNew ? 'Make their page' : 'Save'}
          isBusy={isPending}
          onPress={form.handleSubmit((lovedOne) => mutate(lovedOne))}
        />
      }
    >
      <View style={styles.picture}>
        <Wreath id={id} name={name} height={150} />
      </View>
      <Text role="heading" variant="title">
        {isNew ? 'Who are you remembering?' : 'Name and dates'}
      </Text>
      <LovedOneFields form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { ...HERO_CORNERS, marginBottom: SPACING.sm, overflow: 'hidden' },
});
