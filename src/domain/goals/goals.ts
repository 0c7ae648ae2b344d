import { z } from 'zod';
import { MAX_BALANCE_INDEX, MIN_BALANCE_INDEX } from '../balance/balanceIndex';
import { localDateSchema } from '../calendar/localDate';
import { instantSchema } from '../fieldSchemas';

export interface GoalRange {
  min: number;
  max: number;
  /** The increment of the slider or stepper. */
  step: number;
}

export const GOAL_RANGES = {
  floor: { min: MIN_BALANCE_INDEX, max: MAX_BALANCE_INDEX, step: 1 },
  managedMin: { min: 0, max: 720, step: 5 },
  unlocks: { min: 0, max: 500, step: 1 },
  edgeLightMin: { min: 10, max: 120, step: 5 },
} satisfies Record<string, GoalRange>;

function createRangeSchema(range: GoalRange): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

export const goalValuesSchema = z.object({
  floor: createRangeSchema(GOAL_RANGES.floor),
  managedMin: createRangeSchema(GOAL_RANGES.managedMin).multipleOf(GOAL_RANGES.managedMin.step),
  unlocks: createRangeSchema(GOAL_RANGES.unlocks),
  edgeLightOn: z.boolean(),
  edgeLightMin: createRangeSchema(GOAL_RANGES.edgeLightMin),
});
export type GoalValues = z.infer<typeof goalValuesSchema>;

export const goalsSchema = goalValuesSchema.extend({ updatedAtMs: instantSchema.nullable() });
export type Goals = z.infer<typeof goalsSchema>;

export const DEFAULT_GOALS: Goals = {
  floor: 40,
  managedMin: 120,
  unlocks: 80,
  edgeLightOn: true,
  edgeLightMin: 30,
  updatedAtMs: null,
};

export const GOAL_NAMES = ['floor', 'managedMin', 'unlocks'] as const;
export type GoalName = (typeof GOAL_NAMES)[number];

/** Records that `goal` needs no further notice on `date`. */
export const goalNoticeSchema = z.object({ date: localDateSchema, goal: z.enum(GOAL_NAMES) });
export type GoalNotice = z.infer<typeof goalNoticeSchema>;

export function clampToRange(value: number, range: GoalRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

/** Returns the next multiple of `range.step` in `direction`. NaN gives `range.min`. */
export function stepWithinRange(value: number, direction: 1 | -1, range: GoalRange): number {
  if (Number.isNaN(value)) return range.min;
  const round = direction === 1 ? Math.floor : Math.ceil;
  return clampToRange((round(value / range.step) + direction) * range.step, range);
}
