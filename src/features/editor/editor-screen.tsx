import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useId } from 'react';

import { type EditorTarget, loadEditorDocument } from '@/application/entries/load-editor-document';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { ScreenFrame } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

import { EntryForm } from './entry-form';
import { UnavailableEntryPage } from './unavailable-entry-page';

export function EditorScreen(): ReactNode {
  const { id, promptId, lovedOneId } = useLocalSearchParams<EditorTarget>();
  const target = { id, promptId, lovedOneId };
  // Each editor instance loads its document once; from then on the form owns the text.
  const instanceId = useId();
  const result = useScreenQuery(
    ['editorDocument', instanceId, target],
    (runtime) => loadEditorDocument(runtime, target),
    { gcTime: 0, staleTime: ({ state }) => (state.data?.status === 'available' ? 'static' : 0) },
  );

  if (!result) return <ScreenFrame header={<ScreenHeader backIcon="close" />} />;
  if (result.status !== 'available') return <UnavailableEntryPage status={result.status} />;
  return <EntryForm key={result.initialDraft.id} editorDocument={result} />;
}
