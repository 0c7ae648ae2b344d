import { z } from 'zod';
import { countSchema } from '../fieldSchemas';

export const MAX_SHIELDS = 2;
export const GOAL_DAYS_PER_SHIELD = 7;

export const streakSchema = z.object({
  current: countSchema,
  best: countSchema,
  totalGoalDays: countSchema,
  shields: countSchema.max(MAX_SHIELDS),
  goalDaysSinceShield: countSchema.max(GOAL_DAYS_PER_SHIELD - 1),
});
export type Streak = z.infer<typeof streakSchema>;

export const EMPTY_STREAK: Streak = {
  current: 0,
  best: 0,
  totalGoalDays: 0,
  shields: 0,
  goalDaysSinceShield: 0,
};

export function applyGoalDay(streak: Streak): Streak {
  const current = streak.current + 1;
  const earnsShield = streak.goalDaysSinceShield + 1 === GOAL_DAYS_PER_SHIELD;
  return {
    current,
    best: Math.max(streak.best, current),
    totalGoalDays: streak.totalGoalDays + 1,
    shields: earnsShield ? Math.min(MAX_SHIELDS, streak.shields + 1) : streak.shields,
    goalDaysSinceShield: earnsShield ? 0 : streak.goalDaysSinceShield + 1,
  };
}

export function applyMissedDay(streak: Streak): Streak {
  return streak.shields > 0
    ? { ...streak, shields: streak.shields - 1 }
    : { ...streak, current: 0 };
}
