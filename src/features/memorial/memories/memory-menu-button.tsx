import { type ReactNode, useState } from 'react';

import { useRuntime } from '@/application/runtime/runtime';
import type { MemoryItem } from '@/domain/memory-item';
import { MEMORY_NOUNS } from '@/features/memorial/memorial-text';
import { IconButton } from '@/shared/components/icon-button';
import type { Tone } from '@/shared/theme/tones';

import { CaptionSheet } from './caption-sheet';
import { MemoryActionSheet } from './memory-action-sheet';
import { MoveSheet } from './move-sheet';

export function MemoryMenuButton({ item, tone }: { item: MemoryItem; tone?: Tone }): ReactNode {
  const { playbackStore } = useRuntime();
  const [sheetName, setSheetName] = useState<'menu' | 'caption' | 'move' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const label = `Options for this ${MEMORY_NOUNS[item.kind]}`;

  function openMenu(): void {
    // Playback outlives its card, which a move or a deletion removes along with its pause button.
    if (item.kind === 'voice') playbackStore.getState().releasePlayback();
    setSheetName('menu');
  }

  return (
    <>
      <IconButton icon="more" label={label} tone={tone} onPress={openMenu} />
      {sheetName === 'menu' && (
        <MemoryActionSheet item={item} onOpenSheet={setSheetName} onClose={closeSheet} />
      )}
      {sheetName === 'caption' && <CaptionSheet item={item} onClose={closeSheet} />}
      {sheetName === 'move' && <MoveSheet item={item} onClose={closeSheet} />}
    </>
  );
}
