import type { RecordCounts } from '@/domain/backup/journal-records';
import { formatCount } from '@/domain/text';
import type { IconName } from '@/shared/theme/icons';

interface RecordKind {
  key: keyof RecordCounts;
  icon: IconName;
  singular: string;
  plural: string;
}

const RECORD_KINDS: readonly RecordKind[] = [
  { key: 'entry', icon: 'journal', singular: 'entry', plural: 'entries' },
  { key: 'moodLog', icon: 'mood4', singular: 'check-in', plural: 'check-ins' },
  { key: 'lovedOne', icon: 'memorial', singular: 'memorial', plural: 'memorials' },
  { key: 'photo', icon: 'photo', singular: 'photo', plural: 'photos' },
  { key: 'voice', icon: 'audioFile', singular: 'voice note', plural: 'voice notes' },
  { key: 'text', icon: 'text', singular: 'written memory', plural: 'written memories' },
  { key: 'album', icon: 'album', singular: 'album', plural: 'albums' },
  { key: 'program', icon: 'program', singular: 'program', plural: 'programs' },
  { key: 'draft', icon: 'draft', singular: 'draft', plural: 'drafts' },
];

/** Lists the kinds whose count is not zero, in display order. */
export function listCountedKinds(counts: RecordCounts): (RecordKind & { label: string })[] {
  return RECORD_KINDS.filter(({ key }) => counts[key] > 0).map((kind) => ({
    ...kind,
    label: formatCount(counts[kind.key], kind.singular, kind.plural),
  }));
}
