import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';

/** A longer wait means that a background catch-up holds the database. */
const SPLASH_TIMEOUT_MS = 1500;

/**
 * Waits for the stored status, behind the splash screen until the timeout. Only the first activity
 * of a process keeps its splash screen, so the spinner waits for the timeout too.
 */
export function LoadingScreen(): ReactElement {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setHasTimedOut(true);
      hideSplashScreen();
    }, SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Screen>{hasTimedOut && <LoadingState />}</Screen>;
}
