import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/apps/AppIcon';
import { CustomGradeTag } from '../../components/apps/CustomGradeTag';
import { GradeChip } from '../../components/apps/GradeChip';
import { ListRow } from '../../components/layout/ListRow';
import type { GradedApp } from '../../store/queries/searchableApps';
import { useLanguage } from '../../store/settings/useSettings';
import { formatTodayUse } from './formatTodayUse';

interface AppRowProps extends Pick<
  GradedApp,
  'packageId' | 'label' | 'grade' | 'isCustom' | 'todayMs'
> {
  onPress: (packageId: string) => void;
}

/** Takes primitive props, so that neither a search nor a reload renders an unchanged row again. */
export const AppRow = memo(function AppRow({
  packageId,
  label,
  grade,
  isCustom,
  todayMs,
  onPress,
}: AppRowProps): ReactElement {
  const { t } = useTranslation(['appGrades', 'common']);
  const todayUse = formatTodayUse(todayMs, useLanguage());
  return (
    <ListRow
      aria-label={[
        label,
        t(`common:grade.${grade}`),
        ...(isCustom ? [t('custom')] : []),
        todayUse,
      ].join(', ')}
      accessibilityHint={t('rowHint')}
      title={label}
      isTitleTruncated
      titleAccessory={isCustom && <CustomGradeTag />}
      subtitle={todayUse}
      leading={<AppIcon packageId={packageId} label={label} />}
      value={<GradeChip grade={grade} />}
      onPress={() => onPress(packageId)}
    />
  );
});
