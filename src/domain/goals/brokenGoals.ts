import type { DaySummary } from '../calendar/daySummary';
import { GOAL_NAMES, type GoalName, type GoalValues } from './goals';

export type GoalLimits = Pick<GoalValues, GoalName>;
type GoalResults = Pick<DaySummary, 'minIndex' | 'managedMin' | 'unlocks'>;

/** Compares the rounded figures that the user sees. A result equal to its limit keeps the goal. */
export function listBrokenGoals(results: GoalResults, limits: GoalLimits): GoalName[] {
  const isBroken: Record<GoalName, boolean> = {
    floor: results.minIndex < limits.floor,
    managedMin: results.managedMin > limits.managedMin,
    unlocks: results.unlocks > limits.unlocks,
  };
  return GOAL_NAMES.filter((goal) => isBroken[goal]);
}

/** Returns the goals that were snapshotted into `day`. */
export function getDayLimits(day: DaySummary): GoalLimits {
  return { floor: day.goalFloor, managedMin: day.goalManagedMin, unlocks: day.goalUnlocks };
}

/** True when the index was already under `floor` at midnight. */
export function isFloorCarriedOver(day: Pick<DaySummary, 'startIndex'>, floor: number): boolean {
  return day.startIndex !== null && day.startIndex < floor;
}
