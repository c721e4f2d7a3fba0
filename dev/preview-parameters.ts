import { z } from 'zod';

import { BILLING_MODES } from './billing.fake';

const STORAGE_KEY = 'preview-parameters';

/** The values of each stand-in's query parameter. The first one is the default. */
export const STAND_IN_MODES = {
  billing: BILLING_MODES,
  unlock: ['success', 'cancel', 'lockout', 'no-passcode'],
  photos: ['granted', 'denied'],
  microphone: ['granted', 'denied'],
  notifications: ['granted', 'denied'],
  storage: ['available', 'full'],
  printing: ['success', 'pending', 'failure'],
} as const;

export const SEED_NAMES = ['none', 'empty', 'sample', 'large'] as const;

const parametersSchema = z.object({
  seed: z.enum(SEED_NAMES).optional(),
  seedEntryCount: z.coerce.number().int().nonnegative().default(10_000),
  seedPhotoCount: z.coerce.number().int().nonnegative().default(0),
  billing: z.enum(STAND_IN_MODES.billing).default('loaded'),
  unlock: z.enum(STAND_IN_MODES.unlock).default('success'),
  photos: z.enum(STAND_IN_MODES.photos).default('granted'),
  microphone: z.enum(STAND_IN_MODES.microphone).default('granted'),
  notifications: z.enum(STAND_IN_MODES.notifications).default('granted'),
  storage: z.enum(STAND_IN_MODES.storage).default('available'),
  printing: z.enum(STAND_IN_MODES.printing).default('success'),
});

export type PreviewParameters = z.infer<typeof parametersSchema>;

function readStoredQuery(): URLSearchParams {
  return new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
}

/** Keeps a stand-in's mode for this tab, because navigation replaces the URL's query. */
export function storeStandInMode(name: string, mode: string): void {
  const query = readStoredQuery();
  query.set(name, mode);
  sessionStorage.setItem(STORAGE_KEY, query.toString());
}

/** A parameter in the URL overrides the stored one. */
export function readPreviewParameters(): PreviewParameters {
  return parametersSchema.parse(
    Object.fromEntries([...readStoredQuery(), ...new URLSearchParams(location.search)]),
  );
}

/** Stores the stand-in modes and removes all parameters from the URL, so a reload does not seed. */
export function clearUrlParameters(): void {
  const url = new URL(location.href);
  for (const [name, value] of new URLSearchParams(url.search)) {
    if (name in STAND_IN_MODES) storeStandInMode(name, value);
    if (name in parametersSchema.shape) url.searchParams.delete(name);
  }
  history.replaceState(null, '', url);
}
