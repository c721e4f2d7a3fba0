import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useId } from 'react';

import {
  loadMemoryDocument,
  type MemoryEditorTarget,
} from '@/application/memories/memory-document';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { MissingPage } from '@/features/memorial/missing-page';

import { MemoryForm } from './memory-form';

export function MemoryEditorScreen(): ReactNode {
  const { lovedOneId = '', albumId, id } = useLocalSearchParams<Partial<MemoryEditorTarget>>();
  const target = { lovedOneId, albumId, id };
  // Each editor instance loads its document once; from then on the form owns the text.
  const instanceId = useId();
  const memoryDocument = useScreenQuery(
    ['memoryDocument', instanceId, target],
    (runtime) => loadMemoryDocument(runtime, target),
    { gcTime: 0, staleTime: 'static' },
  );
  if (!memoryDocument) return <MissingPage isLoading={memoryDocument === undefined} />;
  return <MemoryForm key={memoryDocument.initialDraft.id} memoryDocument={memoryDocument} />;
}
