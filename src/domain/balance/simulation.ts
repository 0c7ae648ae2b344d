import {
  INITIAL_BALANCE_INDEX,
  MAX_BALANCE_INDEX,
  MIN_BALANCE_INDEX,
  WINDOW_MINUTES,
} from './balanceIndex';
import type { IndexSample } from './indexSample';
import type { MinuteDelta } from './minuteDeltas';
import { UNITS_PER_POINT } from './rates';

const MIN_UNITS = MIN_BALANCE_INDEX * UNITS_PER_POINT;
const MAX_UNITS = MAX_BALANCE_INDEX * UNITS_PER_POINT;
const INITIAL_UNITS = INITIAL_BALANCE_INDEX * UNITS_PER_POINT;

/** The number of minutes before a sample's own minute that its window covers. */
export const PRIOR_MINUTES = WINDOW_MINUTES - 1;

/**
 * The effect of a run of minutes, each clamped to 1–99. Any such run maps a start value `x` to
 * `clamp(x + sum, fromMin, fromMax)`, where `fromMin` and `fromMax` are its results from 1 and 99.
 * That lets overlapping windows share work: a day costs 2 × 1,440 steps and not 1,440².
 */
interface Effect {
  sum: number;
  fromMin: number;
  fromMax: number;
}

const NO_EFFECT: Effect = { sum: 0, fromMin: MIN_UNITS, fromMax: MAX_UNITS };

function applyEffect(effect: Effect, startUnits: number): number {
  const units = startUnits + effect.sum;
  if (units < effect.fromMin) return effect.fromMin;
  return units > effect.fromMax ? effect.fromMax : units;
}

function applyMinute(startUnits: number, deltaUnits: number): number {
  return applyEffect(NO_EFFECT, startUnits + deltaUnits);
}

function appendMinute(effect: Effect, deltaUnits: number): Effect {
  return {
    sum: effect.sum + deltaUnits,
    fromMin: applyMinute(effect.fromMin, deltaUnits),
    fromMax: applyMinute(effect.fromMax, deltaUnits),
  };
}

function prependMinute(effect: Effect, deltaUnits: number): Effect {
  return {
    sum: effect.sum + deltaUnits,
    fromMin: applyEffect(effect, MIN_UNITS + Math.max(0, deltaUnits)),
    fromMax: applyEffect(effect, MAX_UNITS + Math.min(0, deltaUnits)),
  };
}

/** Consecutive minutes of one sign meet at most one limit, so they count as one step. */
function combineMinutes(deltaUnits: readonly number[]): Effect {
  let effect = NO_EFFECT;
  let stepUnits = 0;
  for (const units of deltaUnits) {
    if (units < 0 !== stepUnits < 0) {
      effect = appendMinute(effect, stepUnits);
      stepUnits = 0;
    }
    stepUnits += units;
  }
  return appendMinute(effect, stepUnits);
}

/** What precedes the first minute to simulate. */
export interface PriorWindow {
  /** The deltas of the `PRIOR_MINUTES` minutes before it, oldest first; 0 where there is no data. */
  deltaUnits: readonly number[];
  /** The value of the minute directly before it; null when that minute has no sample. */
  previousValue: number | null;
}

/** Returns the samples of consecutive `minutes`, of which there are at most `WINDOW_MINUTES`. */
export function simulateIndexWindows(
  prior: PriorWindow,
  minutes: readonly MinuteDelta[],
): IndexSample[] {
  // priorEffects[i] covers the prior minutes that are still in the window of minutes[i].
  const priorEffects: Effect[] = [];
  // The prior minutes from this index on are in every window.
  const sharedIndex = Math.min(minutes.length, PRIOR_MINUTES);
  let suffixEffect = combineMinutes(prior.deltaUnits.slice(sharedIndex));
  for (let priorIndex = sharedIndex - 1; priorIndex >= 0; priorIndex -= 1) {
    suffixEffect = prependMinute(suffixEffect, prior.deltaUnits[priorIndex] ?? 0);
    priorEffects.push(suffixEffect);
  }
  priorEffects.reverse();

  let prefixEffect = NO_EFFECT;
  let { previousValue } = prior;
  return minutes.map(({ minuteMs, units, cause, packageId }, minuteIndex) => {
    const afterPriorUnits = applyEffect(priorEffects[minuteIndex] ?? NO_EFFECT, INITIAL_UNITS);
    const beforeUnits = applyEffect(prefixEffect, afterPriorUnits);
    const afterUnits = applyMinute(beforeUnits, units);
    const simulatedValue = Math.round(afterUnits / UNITS_PER_POINT);
    // Old rest that leaves the window must not lower the index in a minute that costs nothing.
    const value = units >= 0 ? Math.max(simulatedValue, previousValue ?? 0) : simulatedValue;

    prefixEffect = appendMinute(prefixEffect, units);
    previousValue = value;
    return {
      minuteMs,
      value,
      delta: units / UNITS_PER_POINT,
      appliedDelta: (afterUnits - beforeUnits) / UNITS_PER_POINT,
      cause,
      packageId,
    };
  });
}
