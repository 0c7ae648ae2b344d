import { MINUTES_PER_DAY } from '../../src/domain/calendar/duration';
import type { AppDriver } from '../support/AppDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import { createQueryStates } from '../support/queryStates';

const openStreak = (app: AppDriver) => app.tap(/-day streak|^Hatches in|일 연속|부화해요/);

/** `dayOfMarch` is a day of the month that the calendar opens on. */
async function openDay(app: AppDriver, dayOfMarch: number) {
  await openStreak(app);
  await app.tap(new RegExp(` ${dayOfMarch} March|^3월 ${dayOfMarch}일`));
}

defineScreenshots('streak', {
  default: { arrange: openStreak, isFullHeight: true },
  'first-day': { scenario: 'first-day', arrange: openStreak, isFullHeight: true },
  'first-month': {
    isFullHeight: true,
    async arrange(app) {
      await openStreak(app);
      await app.tapKeys('streak:calendar.previousMonth');
    },
  },
  'shielded-day': { arrange: (app) => openDay(app, 16) },
  'unrated-day': {
    async arrange(app) {
      await openStreak(app);
      await app.tapKeys('streak:calendar.previousMonth');
      await app.tap(new RegExp(`${app.translate('streak:mark.unrated')}$`));
    },
  },
  celebration: { scenario: 'first-day', arrange: (app) => app.turnScreenOff(4 * MINUTES_PER_DAY) },
  ...createQueryStates(openStreak),
});
