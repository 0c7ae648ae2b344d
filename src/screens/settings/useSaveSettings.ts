import { showSaveError } from '../../components/toast';
import type { Settings } from '../../domain/settings/settings';
import { useUpdateSettings } from '../../store/useSettings';

/** The returned function saves `changes`, and reports a failure in a toast. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useUpdateSettings();
  return (changes) => void updateSettings(changes).catch(showSaveError);
}
