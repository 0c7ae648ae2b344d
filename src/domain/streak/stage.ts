import { z } from 'zod';

export const STAGES = ['egg', 'hatchling', 'juvenile', 'adult', 'elder'] as const;
export const stageSchema = z.enum(STAGES);
export type Stage = z.infer<typeof stageSchema>;

/** The `totalGoalDays` at which each stage begins. */
export const STAGE_GOAL_DAYS: Record<Stage, number> = {
  egg: 0,
  hatchling: 3,
  juvenile: 10,
  adult: 30,
  elder: 100,
};

export function getStage(totalGoalDays: number): Stage {
  return STAGES.filter((stage) => STAGE_GOAL_DAYS[stage] <= totalGoalDays).at(-1) ?? 'egg';
}

/** Returns null at the last stage. */
export function getNextStage(
  totalGoalDays: number,
): { stage: Stage; remainingGoalDays: number } | null {
  const stage = STAGES.find((candidate) => STAGE_GOAL_DAYS[candidate] > totalGoalDays);
  return stage ? { stage, remainingGoalDays: STAGE_GOAL_DAYS[stage] - totalGoalDays } : null;
}

export function isLaterStage(stage: Stage, otherStage: Stage): boolean {
  return STAGE_GOAL_DAYS[stage] > STAGE_GOAL_DAYS[otherStage];
}
