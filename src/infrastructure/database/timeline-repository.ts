import type { CalendarDate } from '@/domain/calendar-date';
import type { Entry, GriefStage } from '@/domain/entry';
import type { MoodScore } from '@/domain/mood-log';
import { createExcerpt, EXCERPT_LENGTH } from '@/domain/search';

import type { SqlExecutor, SqlValue } from './sql-database';

const PAGE_SIZE = 30;

/** Criteria combine with AND. An absent or `null` criterion matches every entry. */
export interface TimelineFilter {
  startDate?: CalendarDate | null;
  entryDate?: CalendarDate | null;
  stage?: GriefStage | null;
  lovedOneId?: string | null;
  moodScore?: MoodScore | null;
  /** The output of `parseSearchTerms`. */
  searchTerms?: readonly string[];
}

export type TimelineCursor = Pick<Entry, 'entryDate' | 'createdAt' | 'id'>;

export interface TimelineEntry extends TimelineCursor, Pick<Entry, 'title' | 'stage'> {
  excerpt: string;
  moodScore: MoodScore | null;
  lovedOneName: string | null;
}

export interface TimelinePage {
  entries: TimelineEntry[];
  nextCursor: TimelineCursor | null;
}

type TimelineRow = Omit<TimelineEntry, 'excerpt'> & { text: string };

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function buildConditions(filter: TimelineFilter, cursor: TimelineCursor | null): SqlCondition[] {
  const conditions: SqlCondition[] = [];
  const addCondition = (sql: string, ...parameters: SqlValue[]): void => {
    conditions.push({ sql, parameters });
  };
  if (filter.startDate) addCondition('entry_date >= ?', filter.startDate);
  if (filter.entryDate) addCondition('entry_date = ?', filter.entryDate);
  if (filter.stage) addCondition('stage = ?', filter.stage);
  if (filter.lovedOneId) addCondition('loved_one_id = ?', filter.lovedOneId);
  if (filter.moodScore) addCondition('score = ?', filter.moodScore);
  for (const term of filter.searchTerms ?? []) addCondition('instr(search_text, ?) > 0', term);
  if (cursor) {
    const { entryDate, createdAt, id } = cursor;
    addCondition('(entry_date, created_at, entries.id) < (?, ?, ?)', entryDate, createdAt, id);
  }
  return conditions;
}

/** Returns the page of entries after `cursor`, newest first. */
export async function listTimelinePage(
  executor: SqlExecutor,
  filter: TimelineFilter,
  cursor: TimelineCursor | null = null,
): Promise<TimelinePage> {
  const conditions = buildConditions(filter, cursor);
  // A match can be anywhere in the body. Otherwise a prefix suffices, with slack for white space.
  const textColumn = filter.searchTerms?.length ? 'body' : `substr(body, 1, ${EXCERPT_LENGTH * 2})`;
  const rows = await executor.queryRows<TimelineRow>(
    `SELECT entries.id, entry_date AS entryDate, created_at AS createdAt, title, stage,
       ${textColumn} AS text, score AS moodScore, name AS lovedOneName
     FROM entries
     LEFT JOIN mood_logs ON mood_logs.id = mood_log_id
     LEFT JOIN loved_ones ON loved_ones.id = loved_one_id
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE'}
     ORDER BY entry_date DESC, created_at DESC, entries.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    conditions.flatMap(({ parameters }) => parameters),
  );
  const entries = rows
    .slice(0, PAGE_SIZE)
    .map(({ text, ...row }) => ({ ...row, excerpt: createExcerpt(text, filter.searchTerms) }));
  return { entries, nextCursor: rows.length > PAGE_SIZE ? (entries.at(-1) ?? null) : null };
}
