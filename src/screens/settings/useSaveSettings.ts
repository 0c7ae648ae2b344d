import { showSaveError } from '../../components/feedback/toast';
import type { Settings } from '../../domain/settings/settings';
import { useUpdateSettings } from '../../store/settings/useSettings';

/** The returned function saves `changes`, and reports a failure in a toast. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const updateSettings = useUpdateSettings();
  return (changes) => void updateSettings(changes).catch(showSaveError);
}
