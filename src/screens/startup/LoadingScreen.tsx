import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { LoadingState } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';

/** A longer wait means that a background catch-up holds the database. */
const SPLASH_TIMEOUT_MS = 1500;

/** Waits behind the splash screen for the stored status, and replaces it only after a timeout. */
export function LoadingScreen(): ReactElement {
  useEffect(() => {
    const timer = setTimeout(hideSplashScreen, SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
