import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
