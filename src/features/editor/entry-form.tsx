import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createEntryDraftWriter } from '@/application/entries/entry-draft-writer';
import type { EditorDocument } from '@/application/entries/load-editor-document';
import { useRuntime } from '@/application/runtime/runtime';
import { type Draft, savableDraftSchema } from '@/domain/draft';
import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';

import { EditorNotice } from './editor-notice';
import { EditorPrompt } from './editor-prompt';
import { EditorToolbar } from './editor-toolbar';
import { EntryDateButton } from './entry-date-button';
import { EntryTextFields } from './entry-text-fields';
import { QuotaNotice } from './quota-notice';
import { useCopyDraft } from './use-copy-draft';
import { useDraftAutosave } from './use-draft-autosave';
import { useEntrySave } from './use-entry-save';
import { useExitGuard } from './use-exit-guard';
import { YesterdayShortcut } from './yesterday-shortcut';

export function EntryForm({ editorDocument }: { editorDocument: EditorDocument }): ReactNode {
  const runtime = useRuntime();
  const [writer] = useState(() => createEntryDraftWriter(runtime, editorDocument));
  const form = useForm<Draft>({
    defaultValues: editorDocument.initialDraft,
    resolver: zodResolver(savableDraftSchema),
  });
  const autosave = useDraftAutosave(form, writer);
  const entrySave = useEntrySave(writer, autosave);
  const copyDraft = useCopyDraft(form.getValues);
  useExitGuard(autosave, copyDraft);

  const { control } = form;
  const isNewEntry = editorDocument.savedEntry === null;
  const modeLabel = isNewEntry ? 'New entry' : 'Editing';

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(entrySave.saveEntry)();
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            backIcon="close"
            center={
              <EntryDateButton
                control={control}
                statusText={autosave.status === 'stored' ? 'Draft saved' : modeLabel}
              />
            }
          >
            <Button label="Save" isCompact onPress={submitForm} />
          </ScreenHeader>
          <EditorNotice
            control={control}
            writeError={entrySave.error ?? autosave.error}
            onCopy={copyDraft}
            onRetry={entrySave.error ? submitForm : autosave.flushDraft}
          />
        </>
      }
      toolbar={<EditorToolbar control={control} />}
    >
      {isNewEntry && <QuotaNotice />}
      {isNewEntry && <YesterdayShortcut control={control} />}
      <EditorPrompt control={control} />
      <EntryTextFields form={form} />
    </Screen>
  );
}
