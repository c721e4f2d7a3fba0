import { z } from 'zod';

import { AppError } from './app-error';
import { calendarDateSchema } from './calendar-date';
import { timestampSchema } from './local-time';
import { createTextSchema } from './text';

export const MAX_EMOTION_COUNT = 5;
const MAX_MOOD_NOTE_LENGTH = 280;

/** 1 is the hardest day. */
export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;
export type MoodScore = (typeof MOOD_SCORES)[number];

export const moodScoreSchema = z.literal(MOOD_SCORES);

export const moodLogSchema = z.object({
  id: z.uuid(),
  date: calendarDateSchema,
  score: moodScoreSchema,
  emotions: z.array(z.string()).max(MAX_EMOTION_COUNT),
  note: createTextSchema('The note', MAX_MOOD_NOTE_LENGTH).trim(),
  updatedAt: timestampSchema,
});

export type MoodLog = z.infer<typeof moodLogSchema>;

export function toggleEmotion(emotions: readonly string[], emotion: string): string[] {
  if (emotions.includes(emotion)) return emotions.filter((candidate) => candidate !== emotion);
  if (emotions.length >= MAX_EMOTION_COUNT) {
    throw new AppError('TooManyEmotions', `emotions already has ${MAX_EMOTION_COUNT} elements`);
  }
  return [...emotions, emotion];
}
