import type { PageContents } from '@/application/loved-ones/remove-loved-one';
import type { LovedOne } from '@/domain/loved-one';
import type { MemoryKind } from '@/domain/memory-item';
import { formatCount } from '@/domain/text';
import { formatDate } from '@/shared/format/date-format';

export const MEMORY_NOUNS: Record<MemoryKind, string> = {
  photo: 'photo',
  voice: 'voice note',
  text: 'memory',
};

/** Returns an empty string if neither date is known. */
export function formatLifeDates(
  { birthDate, deathDate }: Pick<LovedOne, 'birthDate' | 'deathDate'>,
  precision: 'year' | 'day',
): string {
  const [birthText, deathText] = [birthDate, deathDate].map(
    (date) => date && (precision === 'year' ? date.slice(0, 4) : formatDate(date, 'longDate')),
  );
  if (!birthText) return deathText ? `Died ${deathText}` : '';
  if (!deathText) return `Born ${birthText}`;
  return birthText === deathText ? birthText : `${birthText} – ${deathText}`;
}

export function formatMemoryCount(memoryCount: number): string {
  return formatCount(memoryCount, 'memory', 'memories');
}

/** Lists what removing a loved one's page deletes. */
export function formatRemovalMessage(contents: PageContents): string {
  const { photo, voice, text, albumCount, hasCoverPhoto, unsavedCount } = contents;
  const parts = [
    photo > 0 && formatCount(photo, 'photo'),
    voice > 0 && formatCount(voice, 'voice note'),
    text > 0 && formatCount(text, 'written memory', 'written memories'),
    unsavedCount > 0 && formatCount(unsavedCount, 'unsaved memory', 'unsaved memories'),
    albumCount > 0 && formatCount(albumCount, 'album'),
    hasCoverPhoto && 'the cover photo',
  ].filter((part) => part !== false);
  const entriesText = 'Your journal entries stay.';
  if (parts.length === 0) return `There are no memories on it. ${entriesText}`;
  const listText = [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
  return `This also deletes ${listText}, and can’t be undone. ${entriesText}`;
}
