import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  createMemoryDraftWriter,
  type MemoryDocument,
} from '@/application/memories/memory-document';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { type MemoryDraft, savableMemoryDraftSchema } from '@/domain/memory-draft';
import { MAX_CAPTION_LENGTH, MAX_MEMORY_TEXT_LENGTH } from '@/domain/memory-item';
import { EditorNotice } from '@/features/editor/editor-notice';
import { LengthCounter } from '@/features/editor/length-counter';
import { useCopyDraft } from '@/features/editor/use-copy-draft';
import { useDraftAutosave } from '@/features/editor/use-draft-autosave';
import { useExitGuard } from '@/features/editor/use-exit-guard';
import { Button } from '@/shared/components/button';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { Text } from '@/shared/components/text';
import { TextInput } from '@/shared/components/text-input';
import { triggerLightHaptic } from '@/shared/haptics/trigger-light-haptic';
import { navigateBack } from '@/shared/navigation/navigate-back';
import { useOverlay } from '@/shared/overlay/overlay-context';
import { SPACING } from '@/shared/theme/metrics';

export function MemoryForm({ memoryDocument }: { memoryDocument: MemoryDocument }): ReactNode {
  const runtime = useRuntime();
  const { showToast } = useOverlay();
  const [writer] = useState(() => createMemoryDraftWriter(runtime, memoryDocument));
  const form = useForm<MemoryDraft>({
    defaultValues: memoryDocument.initialDraft,
    resolver: zodResolver(savableMemoryDraftSchema),
  });
  const { control, getValues } = form;
  const autosave = useDraftAutosave(form, writer);
  const copyDraft = useCopyDraft(() => ({ title: getValues('caption'), body: getValues('text') }));
  const commit = useOperation((_runtime, draft: MemoryDraft) => writer.commitDraft(draft), {
    onError: autosave.flushDraft,
  });
  useExitGuard(autosave, copyDraft);

  function closeEditor(): void {
    triggerLightHaptic();
    showToast('Memory saved');
    navigateBack();
  }

  function submitForm(): void {
    Keyboard.dismiss();
    // This onSuccess runs only for the latest call, so a double tap navigates once.
    void form.handleSubmit((draft) => commit.mutate(draft, { onSuccess: closeEditor }))();
  }

  const modeLabel = memoryDocument.savedItem ? 'Editing' : 'New memory';
  const titles = (
    <View style={styles.titles}>
      <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1}>
        {memoryDocument.lovedOneName}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {autosave.status === 'stored' ? 'Draft saved' : modeLabel}
      </Text>
    </View>
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader backIcon="close" center={titles}>
            <Button label="Save" isCompact onPress={submitForm} />
          </ScreenHeader>
          <EditorNotice
            control={control}
            writeError={commit.error ?? autosave.error}
            onCopy={copyDraft}
            onRetry={commit.error ? submitForm : autosave.flushDraft}
          />
        </>
      }
      toolbar={
        <>
          <LengthCounter
            control={control}
            name="text"
            label="Memory"
            maxLength={MAX_MEMORY_TEXT_LENGTH}
          />
          <LengthCounter
            control={control}
            name="caption"
            label="Caption"
            maxLength={MAX_CAPTION_LENGTH}
          />
          <Controller
            control={control}
            name="caption"
            render={({ field }) => (
              <TextInput
                label="Caption"
                placeholder="Caption (optional)"
                value={field.value}
                style={styles.caption}
                onChangeText={field.onChange}
              />
            )}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="text"
        render={({ field }) => (
          <TextInput
            label="Memory text"
            placeholder="Something they said, or a moment you want to keep."
            variant="prose"
            multiline
            scrollEnabled={false}
            autoFocus
            value={field.value}
            style={styles.text}
            onChangeText={field.onChange}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 0, minHeight: 160, marginTop: SPACING.sm },
  caption: { paddingHorizontal: SPACING.gutter, paddingVertical: 14 },
});
