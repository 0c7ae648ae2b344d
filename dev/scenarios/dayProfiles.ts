import type { DayProfile } from './generateUsageEvents';
import { createRandom } from './random';

const SEED = 3;
/** Early enough that a day of heavy use does not break the next day's floor too. */
const HEAVY_USE_END_HOUR = 19;
/** Multiplies the long sessions of each seven days, the latest first: use declines over time. */
const WEEK_FACTORS = [0.6, 1.1, 0.7, 1.1, 1.15, 1];
/** Multiplies them by `daysAgo % 7`. Seen from a Thursday, the weekend is the heaviest. */
const DAY_FACTORS = [0.75, 0.9, 0.6, 0.8, 1.1, 1.15, 1];

export function createProfile(unlockCount: number, neutral: number, managed: number): DayProfile {
  return { unlockCount, minutesByGrade: { essential: 30, neutral, managed } };
}

/** Short checks, and long sessions in the morning, at lunch and in the evening. */
function createHeavyProfile(
  unlockCount: number,
  neutral: number,
  managed: number,
  endHour = 20.5,
): DayProfile {
  const eveningHour = endHour - (managed * 0.7 + neutral * 0.5) / 60;
  return {
    ...createProfile(unlockCount, 45, 12),
    longSessions: [
      { startHour: 7.5, grade: 'managed', minutes: managed * 0.3 },
      { startHour: 7.6, grade: 'neutral', minutes: neutral * 0.3 },
      { startHour: 8, grade: 'essential', minutes: 25 },
      { startHour: 12.2, grade: 'neutral', minutes: neutral * 0.2 },
      { startHour: eveningHour, grade: 'managed', minutes: managed * 0.7 },
      { startHour: eveningHour + 0.1, grade: 'neutral', minutes: neutral * 0.5 },
    ],
  };
}

/** Returns the days of a heavy user who mostly keeps the default goals, keyed by days ago. */
export function createFiveWeekProfiles(): Record<number, DayProfile> {
  const random = createRandom(SEED);
  const goalDays = WEEK_FACTORS.flatMap((weekFactor) =>
    DAY_FACTORS.map((dayFactor) => {
      const getAmount = (min: number, max: number): number =>
        weekFactor * dayFactor * random.getNumber(min, max);
      return createHeavyProfile(
        Math.round(30 + getAmount(25, 35)),
        Math.min(330, getAmount(240, 330)),
        Math.min(104, getAmount(90, 125)),
      );
    }),
  );
  return {
    ...goalDays,
    // The first two come before any shield and are missed; shields cover the next three.
    33: createHeavyProfile(74, 220, 290, HEAVY_USE_END_HOUR),
    31: createHeavyProfile(66, 300, 230, HEAVY_USE_END_HOUR),
    26: createHeavyProfile(88, 170, 380, HEAVY_USE_END_HOUR),
    17: createHeavyProfile(96, 330, 100),
    3: createHeavyProfile(61, 230, 190),
    // A day of heavy use is followed by a light day.
    32: createHeavyProfile(48, 150, 55),
    25: createHeavyProfile(52, 180, 60),
    0: {
      ...createProfile(62, 70, 10),
      longSessions: [
        { startHour: 7.4, grade: 'neutral', minutes: 70 },
        { startHour: 12.2, grade: 'neutral', minutes: 85 },
      ],
    },
  };
}
