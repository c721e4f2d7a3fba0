import { z } from 'zod';

import { countCharacters } from '@/domain/text';

/** ZIP's key derivation is fast, so only the password's length slows a guessing attack. */
export const MIN_PASSWORD_LENGTH = 12;
/** minizip, which iOS uses, refuses a longer AES password. */
const MAX_PASSWORD_BYTES = 128;

/**
 * Makes the same keystrokes give the same bytes on any keyboard: one can add a trailing space,
 * compose an accent differently, or substitute typographic quotes and dashes.
 */
export function normalizePassword(password: string): string {
  return password
    .normalize('NFC')
    .trim()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replaceAll('—', '--');
}

const passwordSchema = z.string().overwrite(normalizePassword);

export const existingPasswordSchema = z.object({
  password: passwordSchema.min(1, 'Type the password you chose for this backup.'),
});

export const newPasswordSchema = z
  .object({
    password: passwordSchema
      .refine(
        (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
      )
      .refine(
        (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
        'This is too long for a backup’s password. Use fewer words.',
      ),
    confirmation: passwordSchema,
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    message: 'The two passwords don’t match.',
  });
