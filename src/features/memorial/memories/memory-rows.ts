import { isPhotoItem, type MemoryItem, type PhotoItem } from '@/domain/memory-item';

export type MemoryRow =
  | { type: 'photos'; id: string; photos: PhotoItem[] }
  | { type: 'voice' | 'text'; id: string; item: MemoryItem };

/** Packs consecutive photos into rows of at most `columnCount`. Any other item is its own row. */
export function groupMemoryRows(items: readonly MemoryItem[], columnCount: number): MemoryRow[] {
  const rows: MemoryRow[] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    if (!isPhotoItem(item)) {
      rows.push({ type: item.kind === 'voice' ? 'voice' : 'text', id: item.id, item });
    } else if (lastRow?.type === 'photos' && lastRow.photos.length < columnCount) {
      lastRow.photos.push(item);
    } else {
      rows.push({ type: 'photos', id: item.id, photos: [item] });
    }
  }
  return rows;
}
