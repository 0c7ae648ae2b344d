import { z } from 'zod';
import { instantSchema } from '../fieldSchemas';
import { stageSchema } from '../streak/stage';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  /** Null until the user picks a language; the device's language applies until then. */
  language: z.enum(LANGUAGES).nullable(),
  statusBarOn: z.boolean(),
  /** False after a restore during onboarding, until the permission steps are done. */
  onboarded: z.boolean(),
  /** When onboarding first finished. Earlier days are unrated. */
  onboardedAtMs: instantSchema.nullable(),
  /** The newest stage whose celebration the user has seen. */
  celebratedStage: stageSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: null,
  statusBarOn: true,
  onboarded: false,
  onboardedAtMs: null,
  celebratedStage: 'egg',
};

export function getEffectiveLanguage(
  settings: Pick<Settings, 'language'>,
  deviceLanguageCode: string | null,
): Language {
  return settings.language ?? (deviceLanguageCode === 'ko' ? 'ko' : 'en');
}
