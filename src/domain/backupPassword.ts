import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** Keyboards differ in whether they append these to an emoji. */
const EMOJI_VARIATION_SELECTORS = /[\uFE0E\uFE0F]/g;

/** Part of the file format: a change here locks users out of their existing backups. */
export function normalizePassword(password: string): string {
  return password.replace(EMOJI_VARIATION_SELECTORS, '').normalize('NFC').trim();
}

/** Counts characters as the user sees them: a Korean syllable or a joined emoji is one. */
export function isPasswordLongEnough(password: string): boolean {
  return countGraphemes(normalizePassword(password)) >= MIN_PASSWORD_LENGTH;
}

const passwordPairSchema = z.object({ password: z.string(), confirmation: z.string() });
type PasswordPair = z.infer<typeof passwordPairSchema>;

export function isPasswordConfirmed({ password, confirmation }: PasswordPair): boolean {
  return confirmation !== '' && normalizePassword(password) === normalizePassword(confirmation);
}

export const newPasswordSchema = passwordPairSchema
  .refine(({ password }) => isPasswordLongEnough(password), { path: ['password'] })
  .refine(isPasswordConfirmed, { path: ['confirmation'] });
