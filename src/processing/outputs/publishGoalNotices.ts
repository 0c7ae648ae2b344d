import { listRecordedNotices, saveGoalNotices } from '../../db/repositories/goalNoticeRepository';
import { toLocalDate } from '../../domain/calendar/localDate';
import type { GoalName, GoalNotice, Goals } from '../../domain/goals/goals';
import { listGoalNotices } from '../../domain/outputs/goalNotices';
import type { Language } from '../../domain/settings/settings';
import { getTranslator } from '../../i18n/i18n';
import type { Notice } from '../../services/Notifier';
import type { Services } from '../../services/Services';
import type { OutputSnapshot } from './loadOutputSnapshot';
import { getOutputCache } from './outputCache';

function buildNotice(goal: GoalName, goals: Goals, language: Language): Notice {
  const t = getTranslator(language, 'outputs');
  return {
    id: `goal-${goal}`,
    title: t(`notice.${goal}`, { count: goals[goal] }),
    text: t('notice.text'),
    channelName: t('channels.goals'),
  };
}

/** Clears the shade when a notice stopped being true: on a new day, a restore or a raised limit. */
async function dismissObsoleteNotices(services: Services, notices: GoalNotice[]): Promise<void> {
  const cache = getOutputCache(services);
  const keys = notices.map(({ date, goal }) => `${date}/${goal}`);
  const hasObsoleteNotice =
    cache.noticeKeys?.some((key) => !keys.includes(key)) ?? keys.length === 0;
  if (hasObsoleteNotice) await services.notifier.dismissAllNotices();
  cache.noticeKeys = keys;
}

async function listUnrecordedNotices(
  { database }: Services,
  notices: GoalNotice[],
): Promise<GoalNotice[]> {
  const date = notices[0]?.date;
  if (!date) return [];
  const recorded = await database.read((sql) => listRecordedNotices(sql, date));
  return notices.filter(({ goal }) => !recorded.some((notice) => notice.goal === goal));
}

/** Posts one notice for each limit that today passed since the last call. */
export async function publishGoalNotices(
  services: Services,
  { status, language }: OutputSnapshot,
): Promise<void> {
  if (!status) return;
  const { clock, database, notifier, permissions } = services;
  if (!status.settings.onboarded) return notifier.dismissAllNotices();

  const notices = listGoalNotices(status, toLocalDate(clock.getNowMs(), clock));
  await dismissObsoleteNotices(services, notices);
  for (const notice of await listUnrecordedNotices(services, notices)) {
    if (await permissions.isGranted('notifications')) {
      await notifier.postNotice(buildNotice(notice.goal, status.goals, language));
    }
    // Recorded also without the permission, so that granting it later posts no late notice.
    await database.write((sql) => saveGoalNotices(sql, [notice]));
  }
}
