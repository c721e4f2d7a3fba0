import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useCurrentDate } from '@/application/date/use-current-date';
import { createEmptyLovedOne, createLovedOneInputSchema, type LovedOne } from '@/domain/loved-one';

/** Without `savedLovedOne`, the form is empty and has a new id that is stable while mounted. */
export function useLovedOneForm(savedLovedOne?: LovedOne): UseFormReturn<LovedOne> {
  const [defaultValues] = useState(() => savedLovedOne ?? createEmptyLovedOne(randomUUID()));
  const schema = createLovedOneInputSchema(useCurrentDate());
  return useForm<LovedOne>({ defaultValues, resolver: zodResolver(schema) });
}
