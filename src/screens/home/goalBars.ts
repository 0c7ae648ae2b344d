import { MAX_BALANCE_INDEX } from '../../domain/balance/balanceIndex';
import {
  isFloorCarriedOver,
  listBrokenGoals,
  type GoalLimits,
} from '../../domain/goals/brokenGoals';
import type { Language } from '../../domain/settings/settings';
import type { TodayTotals } from '../../domain/status';
import { formatMinutes } from '../../i18n/formatters';
import { getTranslator } from '../../i18n/i18n';

export interface GoalBar {
  title: string;
  /** How far the result is from the goal, in words. */
  remark: string;
  value: number;
  /** Shown after `value`; the floor has none. */
  limit?: number;
  isBroken: boolean;
  fraction: number;
  tickFraction?: number;
}

/** A bar fills up to `limit`. Beyond it, the bar stays full and a tick marks the limit. */
function measureAgainstLimit(
  value: number,
  limit: number,
): Pick<GoalBar, 'value' | 'limit' | 'fraction' | 'tickFraction'> {
  if (value > limit) return { value, limit, fraction: 1, tickFraction: limit / value };
  return { value, limit, fraction: limit === 0 ? 0 : value / limit };
}

function formatFloorRemark(today: TodayTotals, floor: number, language: Language): string {
  const t = getTranslator(language, 'home');
  const distance = Math.abs(today.minIndex - floor);
  if (distance === 0) return t('goals.atFloor', { floor });
  if (today.minIndex > floor) return t('goals.aboveFloor', { distance, floor });
  return isFloorCarriedOver(today, floor)
    ? t('goals.carriedOver')
    : t('goals.belowFloor', { distance, floor });
}

/** Returns the remark that replaces "0 left", or null when `value` is not at `limit`. */
function formatLimitReached(value: number, limit: number, language: Language): string | null {
  if (value !== limit) return null;
  return getTranslator(language, 'home')(limit === 0 ? 'goals.noneSoFar' : 'goals.atLimit');
}

export function buildGoalBars(
  today: TodayTotals,
  limits: GoalLimits,
  language: Language,
): GoalBar[] {
  const t = getTranslator(language, 'home');
  const brokenGoals = listBrokenGoals(today, limits);
  const isTimeBroken = brokenGoals.includes('managedMin');
  const isUnlocksBroken = brokenGoals.includes('unlocks');
  return [
    {
      title: t('goals.floor'),
      remark: formatFloorRemark(today, limits.floor, language),
      isBroken: brokenGoals.includes('floor'),
      value: today.minIndex,
      fraction: today.minIndex / MAX_BALANCE_INDEX,
      tickFraction: limits.floor / MAX_BALANCE_INDEX,
    },
    {
      title: t('goals.managedMin'),
      remark:
        formatLimitReached(today.managedMin, limits.managedMin, language) ??
        t(isTimeBroken ? 'goals.timeOver' : 'goals.timeLeft', {
          duration: formatMinutes(Math.abs(limits.managedMin - today.managedMin), language),
        }),
      isBroken: isTimeBroken,
      ...measureAgainstLimit(today.managedMin, limits.managedMin),
    },
    {
      title: t('goals.unlocks'),
      remark:
        formatLimitReached(today.unlocks, limits.unlocks, language) ??
        t(isUnlocksBroken ? 'goals.unlocksOver' : 'goals.unlocksLeft', {
          unlocks: Math.abs(limits.unlocks - today.unlocks),
        }),
      isBroken: isUnlocksBroken,
      ...measureAgainstLimit(today.unlocks, limits.unlocks),
    },
  ];
}
