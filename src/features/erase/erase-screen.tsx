import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { eraseAllData } from '@/application/erase/erase-all-data';
import { useOperation } from '@/application/runtime/use-operation';
import { Button } from '@/shared/components/button';
import { type Fact, FactList } from '@/shared/components/fact-list';
import { IconBadge } from '@/shared/components/icon-badge';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { TextField } from '@/shared/components/text-field';
import { SPACING } from '@/shared/theme/metrics';

const ERASE_FACTS: readonly Fact[] = [
  {
    icon: 'journal',
    title: 'Everything in Rosemary goes',
    description:
      'Every entry, draft, mood, memorial, photo and voice note, and your settings. We have no copy to give back.',
  },
  {
    icon: 'archive',
    title: 'Files you saved elsewhere stay',
    description: 'That includes backups, readable copies and summaries.',
  },
  {
    icon: 'premium',
    title: 'A subscription is not canceled',
    description: 'If you have one, it continues until you cancel it in your app store.',
  },
];

// A keyboard can add a trailing space or ignore autoCapitalize.
const confirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/i, 'Type the word DELETE to erase everything.'),
});

export function EraseScreen(): ReactNode {
  const eraseOperation = useOperation(eraseAllData);
  const { control, handleSubmit } = useForm({
    defaultValues: { confirmation: '' },
    resolver: zodResolver(confirmationSchema),
  });
  return (
    <Screen
      header={<ScreenHeader title="Erase all data" />}
      footer={
        <Button
          label="Erase everything"
          tone="danger"
          onPress={handleSubmit(() => eraseOperation.mutate())}
        />
      }
    >
      <View style={styles.heading}>
        <IconBadge icon="trash" tone="danger" size={56} />
        <Text role="heading" variant="title">
          This can’t be undone
        </Text>
      </View>
      <FactList facts={ERASE_FACTS} />
      <View style={styles.field}>
        <TextField
          control={control}
          name="confirmation"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.lg, paddingTop: SPACING.md },
  field: { paddingTop: SPACING.sm },
});
