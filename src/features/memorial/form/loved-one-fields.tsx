import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { LovedOne } from '@/domain/loved-one';
import { TextField } from '@/shared/components/text-field';
import { WrappingRow } from '@/shared/components/wrapping-row';

import { LifeDateField } from './life-date-field';

/** The name, relationship and dates of a form from `useLovedOneForm`. */
export function LovedOneFields({ form }: { form: UseFormReturn<LovedOne> }): ReactNode {
  const { control, setFocus } = form;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Or what you call them"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('relationship')}
      />
      <TextField
        control={control}
        name="relationship"
        label="Who they are to you"
        placeholder="Optional"
        returnKeyType="done"
      />
      <WrappingRow>
        <LifeDateField control={control} name="birthDate" label="Born" />
        <LifeDateField control={control} name="deathDate" label="Died" />
      </WrappingRow>
    </>
  );
}
