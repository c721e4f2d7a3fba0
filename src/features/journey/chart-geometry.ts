import { MOOD_SCORES } from '@/domain/mood-log';

const SCORE_ROW_HEIGHT = 34;
export const PLOT_HEIGHT = SCORE_ROW_HEIGHT * MOOD_SCORES.length;

/** Centers each score in its row. */
export const SCORE_DOMAIN: [number, number] = [0.5, 5.5];

/** Extends past 0 and 1, so that the first and last dots are not clipped. */
export const POSITION_DOMAIN: [number, number] = [-0.05, 1.05];

const [MIN_POSITION, MAX_POSITION] = POSITION_DOMAIN;

export function convertPositionToOffset(position: number, plotWidth: number): number {
  return ((position - MIN_POSITION) / (MAX_POSITION - MIN_POSITION)) * plotWidth;
}

export function convertOffsetToPosition(offset: number, plotWidth: number): number {
  return MIN_POSITION + (offset / plotWidth) * (MAX_POSITION - MIN_POSITION);
}

/** Returns the distance from the top of the plot. */
export function convertScoreToOffset(score: number): number {
  return (SCORE_DOMAIN[1] - score) * SCORE_ROW_HEIGHT;
}
