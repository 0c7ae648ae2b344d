import type { Grade } from '../../src/domain/apps/appGrade';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/calendar/duration';
import {
  getDateStartMs,
  listDates,
  type LocalDate,
  type TimeZone,
} from '../../src/domain/calendar/localDate';
import type { AndroidEvent } from '../../src/domain/usage/androidEvent';
import type { FakeApp } from '../fakes/FakeAppCatalog';
import { EventRecorder, UNLOCK_DURATION_MS } from './EventRecorder';
import { createRandom, type Random } from './random';
import { groupPackageIdsByGrade } from './sampleApps';

export interface DayProfile {
  unlockCount: number;
  minutesByGrade: Record<Grade, number>;
  /** Further pickups. One that starts during another follows it. */
  longSessions?: { startHour: number; grade: Grade; minutes: number }[];
}

interface UsageOptions {
  seed: number;
  timeZone: TimeZone;
  firstDate: LocalDate;
  dayCount: number;
  /** Needs at least one app of each grade. */
  apps: readonly FakeApp[];
  /** Approximate. A day needs ten events an unlock; activity changes fill the remainder. */
  eventsPerDay: number;
  /** Replaces the profile of a day, which otherwise meets the default goals. */
  profilesByDayIndex?: Record<number, DayProfile>;
  /** Omits each pickup that would end after this instant. */
  endMs?: number;
}

/** One unlock, one app and one screen-off. */
interface Pickup {
  startMs: number;
  packageId: string;
  durationMs: number;
}

const EVENTS_PER_PICKUP = 10;
const EVENTS_PER_ACTIVITY = 3;
const MIN_SESSION_MS = 8 * SECOND_MS;
const MIN_SCREEN_OFF_MS = 10 * SECOND_MS;
const UNLOCK_SHARES: Record<Grade, number> = { essential: 0.2, neutral: 0.55, managed: 0.25 };
// The share of a grade's minutes that one evening session takes.
const EVENING_SHARES: Record<Grade, number> = { essential: 0.1, neutral: 0.3, managed: 0.6 };

function createGoalDayProfile(random: Random): DayProfile {
  return {
    unlockCount: Math.round(random.getNumber(38, 72)),
    minutesByGrade: {
      essential: random.getNumber(15, 55),
      neutral: random.getNumber(80, 190),
      managed: random.getNumber(45, 116),
    },
  };
}

function planPickups(
  dayStartMs: number,
  profile: DayProfile,
  packageIdsByGrade: Record<Grade, string[]>,
  random: Random,
): Pickup[] {
  const pickups = (Object.keys(UNLOCK_SHARES) as Grade[]).flatMap((grade) => {
    const createPickup = (fromHour: number, toHour: number, durationMs: number): Pickup => ({
      startMs: dayStartMs + Math.round(random.getNumber(fromHour, toHour) * HOUR_MS),
      packageId: random.pickItem(packageIdsByGrade[grade]),
      durationMs: Math.max(MIN_SESSION_MS, Math.round(durationMs)),
    });
    const totalMs = profile.minutesByGrade[grade] * MINUTE_MS;
    const eveningMs = totalMs * EVENING_SHARES[grade];
    // Cubing makes most sessions short checks and a few of them long.
    const weights = Array.from(
      { length: Math.round(profile.unlockCount * UNLOCK_SHARES[grade]) - 1 },
      () => random.getNumber(0, 1) ** 3,
    );
    const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
    return [
      createPickup(18.5, 20.5, eveningMs),
      ...weights.map((weight) => createPickup(7, 23, ((totalMs - eveningMs) * weight) / weightSum)),
    ];
  });
  const longPickups = (profile.longSessions ?? []).map(({ startHour, grade, minutes }) => ({
    startMs: dayStartMs + Math.round(startHour * HOUR_MS),
    packageId: random.pickItem(packageIdsByGrade[grade]),
    durationMs: Math.round(minutes * MINUTE_MS),
  }));
  return [...pickups, ...longPickups].sort((first, second) => first.startMs - second.startMs);
}

/** Returns the raw Android events of `dayCount` days. They end with the screen off. */
export function generateUsageEvents(options: UsageOptions): AndroidEvent[] {
  const { seed, timeZone, firstDate, dayCount, eventsPerDay, endMs = Infinity } = options;
  const random = createRandom(seed);
  const packageIdsByGrade = groupPackageIdsByGrade(options.apps);
  const recorder = new EventRecorder(getDateStartMs(firstDate, timeZone));
  recorder.lockScreen();

  listDates(firstDate, dayCount).forEach((date, dayIndex) => {
    const profile = options.profilesByDayIndex?.[dayIndex] ?? createGoalDayProfile(random);
    const pickups = planPickups(getDateStartMs(date, timeZone), profile, packageIdsByGrade, random);
    const screenTimeMs = pickups.reduce((sum, pickup) => sum + pickup.durationMs, 0);
    const spareEventCount = Math.max(0, eventsPerDay - pickups.length * EVENTS_PER_PICKUP);
    const activitiesPerMs = spareEventCount / EVENTS_PER_ACTIVITY / screenTimeMs;

    for (const { startMs, packageId, durationMs } of pickups) {
      const unlockMs = Math.max(startMs, recorder.nowMs + MIN_SCREEN_OFF_MS);
      if (unlockMs + UNLOCK_DURATION_MS + durationMs > endMs) continue;
      recorder.nowMs = unlockMs;
      recorder.unlockScreen();
      recorder.runApp(packageId, durationMs, 1 + Math.round(durationMs * activitiesPerMs));
      recorder.lockScreen();
    }
  });
  return recorder.events;
}
