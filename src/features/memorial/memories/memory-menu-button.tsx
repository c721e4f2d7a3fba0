import { type ReactNode, useState } from 'react';

import { editMemory } from '@/application/memories/memory-operations';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { captionSchema, type MemoryItem } from '@/domain/memory-item';
import { TextPromptSheet } from '@/features/memorial/text-prompt-sheet';
import { ActionSheet } from '@/shared/components/action-sheet';
import { IconButton } from '@/shared/components/icon-button';
import type { Tone } from '@/shared/theme/tones';

import { MoveSheet } from './move-sheet';
import { MEMORY_NOUNS, useMemoryActions } from './use-memory-actions';

export function MemoryMenuButton({ item, tone }: { item: MemoryItem; tone?: Tone }): ReactNode {
  const { playbackStore } = useRuntime();
  const [sheetName, setSheetName] = useState<'menu' | 'caption' | 'move' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const actions = useMemoryActions(item, setSheetName);
  const captionEdit = useOperation(editMemory, { onSuccess: closeSheet });
  const noun = MEMORY_NOUNS[item.kind];

  function openMenu(): void {
    // Playback outlives its card, which a move or a deletion removes along with its pause button.
    if (item.kind === 'voice') playbackStore.getState().releasePlayback();
    setSheetName('menu');
  }

  return (
    <>
      <IconButton icon="more" label={`Options for this ${noun}`} tone={tone} onPress={openMenu} />
      {sheetName === 'menu' && (
        <ActionSheet title={`This ${noun}`} actions={actions} onClose={closeSheet} />
      )}
      {sheetName === 'caption' && (
        <TextPromptSheet
          title={`About this ${noun}`}
          label="Caption"
          placeholder="Where it was, or what you remember"
          multiline
          schema={captionSchema}
          initialText={item.caption}
          isSaving={captionEdit.isPending}
          onSave={(caption) => captionEdit.mutate({ id: item.id, caption })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'move' && <MoveSheet item={item} onClose={closeSheet} />}
    </>
  );
}
