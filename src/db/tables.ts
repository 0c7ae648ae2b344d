import { appGradeSchema } from '../domain/apps/appGrade';
import { indexSampleSchema } from '../domain/balance/indexSample';
import {
  appDaySummarySchema,
  daySummarySchema,
  hourSummarySchema,
} from '../domain/calendar/daySummary';
import { goalNoticeSchema } from '../domain/goals/goals';
import { weeklyReportSchema } from '../domain/reports/weeklyReport';
import { gapSchema, sessionSchema, usageEventSchema } from '../domain/usage/usageRecords';
import { defineTable } from './table';

/** Every table except `app_state`. */
export const TABLES = {
  appGrades: defineTable('app_grades', appGradeSchema),
  usageEvents: defineTable('usage_events', usageEventSchema),
  sessions: defineTable('sessions', sessionSchema),
  indexSamples: defineTable('index_samples', indexSampleSchema),
  gaps: defineTable('gaps', gapSchema),
  hourSummaries: defineTable('hour_summaries', hourSummarySchema),
  daySummaries: defineTable('day_summaries', daySummarySchema),
  appDaySummaries: defineTable('app_day_summaries', appDaySummarySchema),
  weeklyReports: defineTable('weekly_reports', weeklyReportSchema),
  goalNotices: defineTable('goal_notices', goalNoticeSchema),
};
