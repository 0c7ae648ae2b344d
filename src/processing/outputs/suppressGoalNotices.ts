import { saveGoalNotices } from '../../db/repositories/goalNoticeRepository';
import { listBrokenGoals } from '../../domain/goals/brokenGoals';
import type { SqlConnection } from '../../services/Database';
import { loadStatus } from '../loadStatus';

/** Records today's passed limits as noticed, so that onboarding or a restore posts no notice. */
export async function suppressGoalNotices(sql: SqlConnection): Promise<void> {
  const { reading, goals } = await loadStatus(sql);
  if (!reading) return;
  const { today } = reading;
  await saveGoalNotices(
    sql,
    listBrokenGoals(today, goals).map((goal) => ({ date: today.date, goal })),
  );
}
