import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';
import { useIsMotionReduced } from '../components/system/reducedMotion';
import { AppGradesScreen } from '../screens/appGrades/AppGradesScreen';
import { AppTrendScreen } from '../screens/appTrend/AppTrendScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { BugReportScreen } from '../screens/bugReport/BugReportScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { IndexDetailScreen } from '../screens/indexDetail/IndexDetailScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { GoalsSetupScreen } from '../screens/onboarding/GoalsSetupScreen';
import { IntroScreen } from '../screens/onboarding/IntroScreen';
import {
  NotificationPermissionScreen,
  OverlayPermissionScreen,
  UsageAccessScreen,
} from '../screens/onboarding/permissionScreens';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { LoadingScreen } from '../screens/startup/LoadingScreen';
import { StorageFailureScreen } from '../screens/startup/StorageFailureScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { StreakScreen } from '../screens/streak/StreakScreen';
import { WeeklyReportScreen } from '../screens/weeklyReport/WeeklyReportScreen';
import { WeeklyReportsScreen } from '../screens/weeklyReports/WeeklyReportsScreen';
import type { StatusState } from '../store/status/statusStore';
import { useStatusStore } from '../store/status/useStatus';
import { useAppTheme } from '../theme/appTheme';
import type { RootStackParamList } from './routes';
import { useHomeLink } from './useHomeLink';

const Stack = createNativeStackNavigator<RootStackParamList>();

function selectPhase({
  status,
  storageFailure,
}: StatusState): 'loading' | 'failed' | 'onboarding' | 'ready' {
  if (storageFailure) return 'failed';
  if (!status) return 'loading';
  return status.settings.onboarded ? 'ready' : 'onboarding';
}

export function RootNavigator(): ReactElement {
  const phase = useStatusStore(selectPhase);
  const { colors, dark } = useAppTheme();
  const isMotionReduced = useIsMotionReduced();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useHomeLink(navigationRef);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark],
  );

  if (phase === 'loading') return <LoadingScreen />;
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={hideSplashScreen}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {phase === 'failed' && (
          <Stack.Screen name="StorageFailure" component={StorageFailureScreen} />
        )}
        {phase === 'onboarding' && (
          <Stack.Group>
            <Stack.Screen name="OnboardingIntro" component={IntroScreen} />
            <Stack.Screen name="OnboardingUsageAccess" component={UsageAccessScreen} />
            <Stack.Screen name="OnboardingNotifications" component={NotificationPermissionScreen} />
            <Stack.Screen name="OnboardingOverlay" component={OverlayPermissionScreen} />
            <Stack.Screen name="OnboardingGoals" component={GoalsSetupScreen} />
          </Stack.Group>
        )}
        {phase !== 'ready' && <Stack.Screen name="Restore" component={RestoreScreen} />}
        {phase === 'ready' && (
          <Stack.Group>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Goals" component={GoalsScreen} />
            <Stack.Screen name="AppGrades" component={AppGradesScreen} />
            <Stack.Screen name="Streak" component={StreakScreen} />
            <Stack.Screen name="IndexDetail" component={IndexDetailScreen} />
            <Stack.Screen name="Statistics" component={StatisticsScreen} />
            <Stack.Screen name="AppTrend" component={AppTrendScreen} />
            <Stack.Screen name="WeeklyReports" component={WeeklyReportsScreen} />
            <Stack.Screen name="WeeklyReport" component={WeeklyReportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="BugReport" component={BugReportScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
