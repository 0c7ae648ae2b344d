import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';
import type { Settings } from '../../domain/settings/settings';
import { useUpdateSettings } from '../../store/useSettings';

/** The returned function saves `changes`, and reports a failure in a toast. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (changes) => void updateSettings(changes).catch(() => showToast(t('saveError'), 'error'));
}
