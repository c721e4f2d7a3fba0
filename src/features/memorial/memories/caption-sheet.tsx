import type { ReactNode } from 'react';

import { editMemory } from '@/application/memories/memory-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { captionSchema, type MemoryItem } from '@/domain/memory-item';
import { MEMORY_NOUNS } from '@/features/memorial/memorial-text';
import { TextPromptSheet } from '@/features/memorial/text-prompt-sheet';

interface CaptionSheetProps {
  item: MemoryItem;
  onClose: () => void;
}

export function CaptionSheet({ item, onClose }: CaptionSheetProps): ReactNode {
  const captionEdit = useOperation(editMemory, { onSuccess: onClose });
  return (
    <TextPromptSheet
      title={`About this ${MEMORY_NOUNS[item.kind]}`}
      label="Caption"
      placeholder="Where it was, or what you remember"
      multiline
      schema={captionSchema}
      initialText={item.caption}
      isSaving={captionEdit.isPending}
      onSave={(caption) => captionEdit.mutate({ id: item.id, caption })}
      onClose={onClose}
    />
  );
}
