import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { HOME_LINK } from '../domain/outputs/homeLink';
import type { RootStackParamList } from './routes';

/** Pops to Home when the widget opens the running app. A cold start is there already. */
export function useHomeLink(navigationRef: NavigationContainerRef<RootStackParamList>): void {
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const hasHome =
        navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Home');
      if (url === HOME_LINK && hasHome) navigationRef.dispatch(StackActions.popTo('Home'));
    });
    return () => subscription.remove();
  }, [navigationRef]);
}
