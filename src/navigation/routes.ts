import type { LocalDate } from '../domain/calendar/localDate';

/** A screen with parameters types its props as React Navigation's `StaticScreenProps<Params>`. */
export type RootStackParamList = {
  StorageFailure: undefined;
  OnboardingIntro: undefined;
  OnboardingUsageAccess: undefined;
  OnboardingNotifications: undefined;
  OnboardingOverlay: undefined;
  OnboardingGoals: undefined;
  Home: undefined;
  IndexDetail: undefined;
  AppGrades: undefined;
  Goals: undefined;
  Streak: undefined;
  Statistics: undefined;
  AppTrend: { packageId?: string } | undefined;
  WeeklyReports: undefined;
  WeeklyReport: { weekStart: LocalDate };
  Settings: undefined;
  Backup: undefined;
  Restore: undefined;
  BugReport: undefined;
  Licenses: undefined;
};

// Types `useNavigation()` in every screen.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
