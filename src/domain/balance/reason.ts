/** Why the index moved over the last 60 minutes. `change` is a non-zero integer. */
export type Reason =
  | { kind: 'use'; appLabel: string; minutes: number; isContinuous: boolean; change: number }
  | { kind: 'rest'; minutes: number; isContinuous: boolean; change: number }
  /** The index is 99. `longestRestMin` is 0 when no rest has ended or is running today. */
  | { kind: 'fullyRested'; longestRestMin: number }
  /** The index is 1 during use. */
  | { kind: 'atMinimum'; appLabel: string }
  | { kind: 'steady' };
