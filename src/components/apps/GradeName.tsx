import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Grade } from '../../domain/apps/appGrade';
import { GRADE_TOKENS } from '../../theme/colors';
import { AppText } from '../text/AppText';

/** The grade in its colour, to follow an app's label. */
export function GradeName({ grade }: { grade: Grade }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="labelMedium" color={GRADE_TOKENS[grade]}>
      {t(`grade.${grade}`)}
    </AppText>
  );
}
