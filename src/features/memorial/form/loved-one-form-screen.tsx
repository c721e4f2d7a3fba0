import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useLovedOne } from '@/application/loved-ones/use-loved-one';
import { MissingPage } from '@/features/memorial/missing-page';

import { LovedOneForm } from './loved-one-form';

function SavedLovedOneForm({ id }: { id: string }): ReactNode {
  const lovedOne = useLovedOne(id);
  if (!lovedOne) return <MissingPage isLoading={lovedOne === undefined} />;
  return <LovedOneForm key={id} savedLovedOne={lovedOne} />;
}

export function LovedOneFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <SavedLovedOneForm id={id} /> : <LovedOneForm />;
}
