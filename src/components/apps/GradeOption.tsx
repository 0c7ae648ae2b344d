import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Grade } from '../../domain/apps/appGrade';
import { estimateSessionCost } from '../../domain/apps/sessionCost';
import { formatMinutes } from '../../i18n/formatters';
import { useLanguage } from '../../store/settings/useSettings';
import { useAppTheme } from '../../theme/appTheme';
import { GRADE_TOKENS } from '../../theme/colors';
import { GRADE_ICONS } from '../../theme/icons';
import { Icon } from '../icons/Icon';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../layout/Tile';
import { AppText } from '../text/AppText';

const EXAMPLE_SESSION_MINUTES = 30;

interface GradeOptionProps {
  grade: Grade;
  isSelected: boolean;
  isPreset: boolean;
  onPress: () => void;
}

/** One choice of the grade picker, with what a session costs at that grade. */
export function GradeOption({
  grade,
  isSelected,
  isPreset,
  onPress,
}: GradeOptionProps): ReactElement {
  const { t } = useTranslation(['appGrades', 'common']);
  const { colors } = useAppTheme();
  const language = useLanguage();
  const title = t(`common:grade.${grade}`);
  const points = estimateSessionCost(grade, EXAMPLE_SESSION_MINUTES);
  const duration = formatMinutes(EXAMPLE_SESSION_MINUTES, language);
  const cost = points === 0 ? t('picker.noCost') : t('picker.cost', { duration, points });
  return (
    <Tile
      isPadded={false}
      style={{ backgroundColor: isSelected ? colors.primaryContainer : colors.background }}
    >
      <ListRow
        role="radio"
        aria-checked={isSelected}
        aria-label={[title, ...(isPreset ? [t('picker.preset')] : []), cost].join(', ')}
        title={title}
        titleVariant="titleMedium"
        titleAccessory={
          isPreset && (
            <AppText variant="labelMedium" color="onSurfaceVariant">
              {t('picker.preset')}
            </AppText>
          )
        }
        subtitle={cost}
        leading={<Icon name={GRADE_ICONS[grade]} color={GRADE_TOKENS[grade]} />}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'onSurfaceVariant'}
          />
        }
        onPress={onPress}
      />
    </Tile>
  );
}
