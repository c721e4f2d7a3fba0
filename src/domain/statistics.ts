import type { GriefStage } from './entry';

export interface StageCount {
  stage: GriefStage;
  count: number;
}

export interface EmotionCount {
  emotion: string;
  count: number;
}

export interface EntryTotals {
  entryCount: number;
  /** The number of days with at least one entry. */
  entryDayCount: number;
}

export function hasPositiveCount(rows: readonly { count: number }[]): boolean {
  return rows.some(({ count }) => count > 0);
}
