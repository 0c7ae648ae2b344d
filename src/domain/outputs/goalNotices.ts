import type { LocalDate } from '../calendar/localDate';
import { isFloorCarriedOver, listBrokenGoals } from '../goals/brokenGoals';
import type { GoalNotice } from '../goals/goals';
import type { Status } from '../status';

/** Returns the limits passed on `currentDate` that require a notice, whether posted or not. */
export function listGoalNotices({ goals, reading }: Status, currentDate: LocalDate): GoalNotice[] {
  if (!reading || reading.today.date < currentDate) return [];
  const { today } = reading;
  return listBrokenGoals(today, goals)
    .filter((goal) => goal !== 'floor' || !isFloorCarriedOver(today, goals.floor))
    .map((goal) => ({ date: today.date, goal }));
}
