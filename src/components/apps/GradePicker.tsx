import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDefaultGrade, GRADES, type AppGrade, type Grade } from '../../domain/apps/appGrade';
import { useChangeAppGrade } from '../../store/apps/useAppGrades';
import { SPACING } from '../../theme/layout';
import { Button } from '../controls/Button';
import { ErrorLine } from '../feedback/ErrorLine';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../text/AppText';
import { AppIcon } from './AppIcon';
import { CustomGradeTag } from './CustomGradeTag';
import { GradeOption } from './GradeOption';

interface GradePickerProps {
  app: AppGrade;
  /** A line under the app's name, such as today's use. */
  subtitle?: string;
  isVisible: boolean;
  onDismiss: () => void;
}

/** A sheet that saves the tapped grade and then calls `onDismiss`. It stays open if saving fails. */
export function GradePicker({
  app,
  subtitle,
  isVisible,
  onDismiss,
}: GradePickerProps): ReactElement {
  const { t } = useTranslation(['appGrades', 'common']);
  const changeAppGrade = useChangeAppGrade();
  const [pendingGrade, setPendingGrade] = useState<Grade | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const presetGrade = getDefaultGrade(app);
  const label = t('picker.label', { app: app.label });

  const dismissSheet = (): void => {
    setHasFailed(false);
    onDismiss();
  };

  const saveGrade = async (grade: Grade): Promise<void> => {
    if (pendingGrade) return;
    setPendingGrade(grade);
    try {
      if (grade !== app.grade) await changeAppGrade(app.packageId, grade);
      dismissSheet();
    } catch {
      setHasFailed(true);
    } finally {
      setPendingGrade(null);
    }
  };

  return (
    <BottomSheet isVisible={isVisible} label={label} onDismiss={dismissSheet}>
      <View style={styles.header}>
        <AppIcon packageId={app.packageId} label={app.label} size={48} />
        <View style={styles.titles}>
          <View style={styles.titleLine}>
            <AppText role="heading" variant="titleLarge" style={styles.title}>
              {app.label}
            </AppText>
            {app.isCustom && <CustomGradeTag />}
          </View>
          {subtitle ? (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {GRADES.map((grade) => (
          <GradeOption
            key={grade}
            grade={grade}
            isSelected={grade === (pendingGrade ?? app.grade)}
            isPreset={grade === presetGrade}
            onPress={() => saveGrade(grade)}
          />
        ))}
      </View>
      {hasFailed && <ErrorLine>{t('common:saveError')}</ErrorLine>}
      <AppText variant="labelMedium" color="onSurfaceVariant" isCentered style={styles.note}>
        {t('picker.note')}
      </AppText>
      <Button
        variant="text"
        icon="restore"
        label={t('picker.reset')}
        isDisabled={!app.isCustom}
        onPress={() => saveGrade(presetGrade)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
  titles: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  options: { gap: SPACING.sm },
  note: { marginVertical: SPACING.xs },
});
