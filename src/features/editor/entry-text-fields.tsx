import { memo, type ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Draft } from '@/domain/draft';
import { TextInput } from '@/shared/components/text-input';
import { SPACING } from '@/shared/theme/metrics';

/** Each input grows with its text, and the screen's scroll view follows the caret. */
export const EntryTextFields = memo(function EntryTextFields({
  form,
}: {
  form: UseFormReturn<Draft>;
}): ReactNode {
  return (
    <>
      <Controller
        control={form.control}
        name="title"
        render={({ field }) => (
          <TextInput
            ref={field.ref}
            label="Title"
            placeholder="Title (optional)"
            variant="title"
            multiline
            scrollEnabled={false}
            returnKeyType="next"
            submitBehavior="submit"
            value={field.value}
            style={styles.title}
            onChangeText={field.onChange}
            onSubmitEditing={() => form.setFocus('body')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="body"
        render={({ field }) => (
          <TextInput
            ref={field.ref}
            label="Entry text"
            placeholder="Start anywhere."
            variant="prose"
            multiline
            scrollEnabled={false}
            autoFocus
            value={field.value}
            style={styles.body}
            onChangeText={field.onChange}
          />
        )}
      />
    </>
  );
});

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
  body: { flexGrow: 1, flexShrink: 0, minHeight: 160 },
});
