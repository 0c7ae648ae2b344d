import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Grade } from '../../domain/apps/appGrade';
import { syncInstalledApps } from '../../processing/gradeApps';
import { changeAppGrade } from '../../processing/userChanges';
import { useServices } from '../ServicesContext';

export function useChangeAppGrade(): (packageId: string, grade: Grade) => Promise<void> {
  const services = useServices();
  return (packageId, grade) => changeAppGrade(services, packageId, grade);
}

/** Adds newly installed apps each time the screen gains focus or the app returns to the foreground. */
export function useInstalledAppSync(): { hasFailed: boolean } {
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const syncApps = (): void => {
        syncInstalledApps(services).then(
          () => setHasFailed(false),
          () => setHasFailed(true),
        );
      };
      syncApps();
      return services.appLifecycle.onForegroundChange((isForeground) => {
        if (isForeground) syncApps();
      });
    }, [services]),
  );
  return { hasFailed };
}
