import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Grade } from '../../domain/apps/appGrade';
import { useAppTheme } from '../../theme/appTheme';
import { GRADE_TOKENS } from '../../theme/colors';
import { GRADE_ICONS } from '../../theme/icons';
import { RADII, SPACING } from '../../theme/layout';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

export function GradeChip({ grade }: { grade: Grade }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${GRADE_TOKENS[grade]}Container`] }]}>
      <Icon name={GRADE_ICONS[grade]} size={16} color={GRADE_TOKENS[grade]} />
      <AppText
        variant="labelMedium"
        color={GRADE_TOKENS[grade]}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {t(`grade.${grade}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.full,
  },
  label: { fontWeight: '500' },
});
