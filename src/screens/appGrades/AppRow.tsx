import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { CustomGradeTag } from '../../components/CustomGradeTag';
import { GradeChip } from '../../components/GradeChip';
import { ListRow } from '../../components/ListRow';
import { useLanguage } from '../../store/useSettings';
import type { GradedApp } from '../../store/appGrades';
import { formatTodayUse } from './formatTodayUse';

/** Above this font scale, a chip at the end of the row would leave the name too little width. */
const MAX_TRAILING_CHIP_FONT_SCALE = 1.3;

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
  const isChipTrailing = useWindowDimensions().fontScale <= MAX_TRAILING_CHIP_FONT_SCALE;
  const chip = <GradeChip grade={grade} />;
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
      titleAccessory={
        <>
          {!isChipTrailing && chip}
          {isCustom && <CustomGradeTag />}
        </>
      }
      subtitle={todayUse}
      leading={<AppIcon packageId={packageId} label={label} />}
      trailing={isChipTrailing && chip}
      onPress={() => onPress(packageId)}
    />
  );
});
