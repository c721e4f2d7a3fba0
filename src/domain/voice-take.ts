import { z } from 'zod';

import { timestampSchema } from './local-time';
import { mediaPathSchema } from './media-path';

export const MIN_RECORDING_SEC = 1;
export const MAX_RECORDING_SEC = 300;

/** A stopped recording that is not saved yet. Saving it creates the memory item with its id. */
export const voiceTakeSchema = z.object({
  id: z.uuid(),
  lovedOneId: z.uuid(),
  albumId: z.uuid().nullable(),
  filePath: mediaPathSchema,
  durationSec: z.int().min(MIN_RECORDING_SEC).max(MAX_RECORDING_SEC),
  createdAt: timestampSchema,
});

export type VoiceTake = z.infer<typeof voiceTakeSchema>;

/** Stored while a take is recorded. The take's file is named by `id`, so it can be found again. */
export const takeReservationSchema = voiceTakeSchema
  .pick({ id: true, lovedOneId: true, albumId: true })
  .extend({ reservedAt: timestampSchema });

export type TakeReservation = z.infer<typeof takeReservationSchema>;

/** Rounds down, as the timer does, and caps the result: a stop can overshoot the limit. */
export function getTakeDurationSec(durationMs: number): number {
  return Math.min(Math.floor(durationMs / 1_000), MAX_RECORDING_SEC);
}
