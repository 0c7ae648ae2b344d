import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/apps/AppIcon';
import { GradeName } from '../../components/apps/GradeName';
import { Touchable } from '../../components/controls/Touchable';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Tile } from '../../components/layout/Tile';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { AppText } from '../../components/text/AppText';
import { formatDuration } from '../../i18n/formatters';
import type { ReportDetail } from '../../store/queries/weeklyReports';
import { useLanguage } from '../../store/settings/useSettings';
import { GRADE_TOKENS } from '../../theme/colors';
import { SPACING, TILE_PADDING } from '../../theme/layout';
import { Quantity } from './Quantity';

export function WeekTopApps({ topApps }: Pick<ReportDetail, 'topApps'>): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const maxMinutes = Math.max(1, ...topApps.map(({ minutes }) => minutes));
  return (
    <>
      <SectionHeading>{t('topApps')}</SectionHeading>
      <Tile isPadded={topApps.length === 0}>
        {topApps.length === 0 && <AppText color="onSurfaceVariant">{t('noApps')}</AppText>}
        {topApps.map(({ app: { packageId, label, grade }, minutes }) => {
          const duration = formatDuration(minutes, language);
          return (
            <Touchable
              key={packageId}
              aria-label={[label, t(`common:grade.${grade}`), duration].join(', ')}
              onPress={() => navigation.navigate('AppTrend', { packageId })}
              style={styles.row}
            >
              <AppIcon packageId={packageId} label={label} />
              <View style={styles.content}>
                <View style={!isLargeText && styles.line}>
                  <View style={styles.name}>
                    <AppText variant="bodyLarge" style={styles.label}>
                      {label}
                    </AppText>
                    <GradeName grade={grade} />
                  </View>
                  <Quantity>{duration}</Quantity>
                </View>
                <ProgressBar fraction={minutes / maxMinutes} color={GRADE_TOKENS[grade]} />
              </View>
            </Touchable>
          );
        })}
      </Tile>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: TILE_PADDING,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1, maxWidth: '100%' },
});
