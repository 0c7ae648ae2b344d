import { z } from 'zod';
import { instantSchema } from './fieldSchemas';
import { DEFAULT_GOALS, goalsSchema } from './goals/goals';
import { DEFAULT_SETTINGS, settingsSchema } from './settings/settings';
import { EMPTY_STREAK, streakSchema } from './streak/streak';
import { trackingSchema, type Tracking } from './usage/tracking';

/** The entities of which there is exactly one. */
export const appStateSchema = z.object({
  settings: settingsSchema,
  goals: goalsSchema,
  streak: streakSchema,
  /** Null before the first run. */
  tracking: trackingSchema.nullable(),
  /** The first run imports no usage from before this instant. */
  historyStartMs: instantSchema,
  /** The newest edge-light glow and the session that it belonged to. */
  lastGlow: z.object({ sessionStartMs: instantSchema, shownAtMs: instantSchema }).nullable(),
});
export type AppState = z.infer<typeof appStateSchema>;

/** The state from the first run on. */
export interface TrackedState extends AppState {
  tracking: Tracking;
}

export const DEFAULT_APP_STATE: AppState = {
  settings: DEFAULT_SETTINGS,
  goals: DEFAULT_GOALS,
  streak: EMPTY_STREAK,
  tracking: null,
  historyStartMs: 0,
  lastGlow: null,
};
