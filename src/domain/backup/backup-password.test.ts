import { newPasswordSchema } from './backup-password';

it.each([
  ['12 characters', 'a'.repeat(12), true],
  ['11 characters and a trailing space', `${'a'.repeat(11)} `, false],
  ['6 emoji', '🌿'.repeat(6), false],
  ['128 bytes', 'é'.repeat(64), true],
  ['130 bytes', 'é'.repeat(65), false],
])('validates a password of %s', (_name, password, expected) => {
  expect(newPasswordSchema.safeParse({ password, confirmation: password }).success).toBe(expected);
});
