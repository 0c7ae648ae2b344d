import { z } from 'zod';
import { LANGUAGES, THEME_PREFERENCES } from '../../src/domain/settings/settings';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

const previewOptionsSchema = z.object({
  /** `app` fills the window with the app; `outputs` with the notifications and widgets. */
  view: z.enum(['panel', 'app', 'outputs']).default('panel'),
  /** Replaces the saved phone. `time`, `theme` and `language` apply to the new one. */
  scenario: z.enum(SCENARIO_NAMES).optional(),
  /** A local date or date and time, such as `2026-03-19` or `2026-03-19T16:20`. */
  time: z.union([z.iso.date(), z.iso.datetime({ local: true })]).optional(),
  theme: z.enum(THEME_PREFERENCES).optional(),
  language: z.enum(LANGUAGES).optional(),
  /** Enlarges text, approximating Android's font size setting. */
  textScale: z.coerce.number().min(1).max(2).optional(),
});
export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`Invalid preview URL:\n${z.prettifyError(result.error)}`);
  return result.data;
}
