import type { FakeDevice } from '../fakes/createFakeServices';
import type { FakeApp } from '../fakes/FakeAppCatalog';
import { createFiveWeekProfiles, createProfile } from './dayProfiles';
import type { DayProfile } from './generateUsageEvents';
import { createSampleApps, LONG_NAME_APP, PackageId } from './sampleApps';

/** Minutes in an app, or with the screen off when the package id is null. */
export type Step = [packageId: string | null, minutes: number];

export interface Scenario {
  label: string;
  /** The local time at which the scenario starts, unless the URL names one. */
  timeOfDay: string;
  apps: FakeApp[];
  /** How far back Android's log reaches. */
  historyHours: number;
  /** Null leaves onboarding undone and every permission denied. */
  onboardedHoursAgo: number | null;
  /** Days that differ from an ordinary goal day. Today is 0. */
  profilesByDaysAgo: Record<number, DayProfile>;
  /** A period without usage access. It lasts until now when `toHoursAgo` is 0. */
  accessGap?: { fromHoursAgo: number; toHoursAgo: number };
  /** What the user did just before opening Dorong. */
  lastSteps: Step[];
  /** Changes the device after its history has been processed. */
  finish?(device: FakeDevice): void | Promise<void>;
}

const { YOUTUBE, TIKTOK, INSTAGRAM, CHROME, WHATSAPP, MAPS, LONG_NAME } = PackageId;

const FIVE_WEEKS: Scenario = {
  label: 'Five weeks',
  timeOfDay: '16:20',
  apps: createSampleApps(),
  historyHours: 37 * 24,
  onboardedHoursAgo: 35 * 24,
  profilesByDaysAgo: createFiveWeekProfiles(),
  accessGap: { fromHoursAgo: 10 * 24 + 6, toHoursAgo: 10 * 24 },
  lastSteps: [
    [MAPS, 14],
    [null, 22],
    [CHROME, 52],
    [WHATSAPP, 9],
    [YOUTUBE, 80],
    [null, 45],
  ],
};

export const SCENARIOS = {
  'five-weeks': FIVE_WEEKS,
  'fresh-install': {
    ...FIVE_WEEKS,
    label: 'Fresh install',
    historyHours: 7 * 24,
    onboardedHoursAgo: null,
    accessGap: undefined,
  },
  'first-day': {
    ...FIVE_WEEKS,
    label: 'First day',
    historyHours: 6.5,
    onboardedHoursAgo: 3,
    accessGap: undefined,
    lastSteps: [
      [INSTAGRAM, 34],
      [null, 12],
      [YOUTUBE, 41],
    ],
  },
  drifting: {
    ...FIVE_WEEKS,
    label: 'Drifting evening',
    timeOfDay: '21:40',
    lastSteps: [
      [YOUTUBE, 56],
      [CHROME, 74],
      [TIKTOK, 48],
    ],
  },
  'heavy-evening': {
    ...FIVE_WEEKS,
    label: 'Heavy evening',
    timeOfDay: '23:10',
    lastSteps: [
      [YOUTUBE, 95],
      [WHATSAPP, 6],
      [INSTAGRAM, 45],
      [TIKTOK, 73],
    ],
  },
  'fully-rested': {
    ...FIVE_WEEKS,
    label: 'Fully rested',
    timeOfDay: '11:30',
    lastSteps: [[null, 150]],
  },
  'access-revoked': {
    ...FIVE_WEEKS,
    label: 'Access revoked',
    accessGap: { fromHoursAgo: 3, toHoursAgo: 0 },
  },
  'recent-gap': {
    ...FIVE_WEEKS,
    label: 'Gap this morning',
    accessGap: { fromHoursAgo: 8, toHoursAgo: 5 },
  },
  'key-store-down': {
    ...FIVE_WEEKS,
    label: 'Key store down',
    finish: ({ keyStore }) => void (keyStore.isReachable = false),
  },
  'lost-key': {
    ...FIVE_WEEKS,
    label: 'Lost key',
    finish: ({ keyStore }) => void (keyStore.secret = null),
  },
  'extreme-values': {
    ...FIVE_WEEKS,
    label: 'Extreme values',
    timeOfDay: '23:50',
    apps: [LONG_NAME_APP, ...createSampleApps(499)],
    profilesByDaysAgo: { 5: createProfile(480, 200, 520), 0: createProfile(900, 120, 300) },
    lastSteps: [[LONG_NAME, 420]],
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
