import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  EdgeLightIllustration,
  NotificationIllustration,
  UsageAccessIllustration,
} from './illustrations';
import { PermissionStep } from './PermissionStep';

export function UsageAccessScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PermissionStep
      stepNumber={2}
      permission="usageAccess"
      illustration={<UsageAccessIllustration />}
      featureIcons={['eye-off-outline', 'cellphone-lock']}
      onContinue={() => navigation.navigate('OnboardingNotifications')}
    />
  );
}

export function NotificationPermissionScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PermissionStep
      stepNumber={3}
      permission="notifications"
      illustration={<NotificationIllustration />}
      featureIcons={['bell-off-outline', 'flag-outline']}
      onContinue={() => navigation.navigate('OnboardingOverlay')}
    />
  );
}

export function OverlayPermissionScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PermissionStep
      stepNumber={4}
      permission="overlay"
      illustration={<EdgeLightIllustration />}
      featureIcons={['timer-outline', 'gesture-tap']}
      onContinue={() => navigation.navigate('OnboardingGoals')}
    />
  );
}
