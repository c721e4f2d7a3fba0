import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { eraseAllData } from '@/application/erase/erase-all-data';
import { useOperation } from '@/application/runtime/use-operation';
import { Button } from '@/shared/components/button';
import { TextField } from '@/shared/components/text-field';
import { SPACING } from '@/shared/theme/metrics';

// A keyboard can add a trailing space or ignore autoCapitalize.
const confirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^DELETE$/i, 'Type the word DELETE to erase everything.'),
});

export function EraseForm(): ReactNode {
  const eraseOperation = useOperation(eraseAllData);
  const { control, handleSubmit } = useForm({
    defaultValues: { confirmation: '' },
    resolver: zodResolver(confirmationSchema),
  });
  return (
    <>
      <TextField
        control={control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label="Erase everything"
        tone="danger"
        isBusy={eraseOperation.isPending}
        style={styles.button}
        onPress={handleSubmit(() => eraseOperation.mutate())}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.sm } });
