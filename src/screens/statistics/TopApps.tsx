import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/apps/AppIcon';
import { BarSparkline } from '../../components/charts/BarSparkline';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Tile } from '../../components/layout/Tile';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { formatMinutes } from '../../i18n/formatters';
import type { AppWithTrend } from '../../store/queries/statistics';
import { useLanguage } from '../../store/settings/useSettings';
import { GRADE_TOKENS } from '../../theme/colors';

/** Fewer bars show no trend. */
const MIN_SPARKLINE_DAY_COUNT = 7;

export function TopApps({ apps }: { apps: readonly AppWithTrend[] }): ReactElement {
  const { t } = useTranslation('statistics');
  const navigation = useNavigation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  return (
    <>
      <SectionHeading>{t('apps.heading')}</SectionHeading>
      <Tile isPadded={false}>
        {apps.map(({ app: { packageId, label, grade }, trend }) => (
          <ListRow
            key={packageId}
            title={label}
            isTitleTruncated
            subtitle={t(trend.averageMin === null ? 'apps.today' : 'apps.perDay', {
              count: trend.averageMin ?? trend.todayMin,
              duration: formatMinutes(trend.averageMin ?? trend.todayMin, language),
            })}
            leading={<AppIcon packageId={packageId} label={label} />}
            trailing={
              trend.days.filter(({ minutes }) => minutes !== null).length >=
                MIN_SPARKLINE_DAY_COUNT &&
              !isLargeText && (
                <BarSparkline
                  values={trend.days.map(({ minutes }) => minutes)}
                  color={GRADE_TOKENS[grade]}
                />
              )
            }
            hasChevron
            onPress={() => navigation.navigate('AppTrend', { packageId })}
          />
        ))}
        <ListRow
          title={t('apps.findApp')}
          leading={
            <View style={styles.searchIcon}>
              <Icon name="magnify" />
            </View>
          }
          hasChevron
          hasDivider={apps.length > 0}
          onPress={() => navigation.navigate('AppTrend')}
        />
      </Tile>
    </>
  );
}

const styles = StyleSheet.create({ searchIcon: { width: 40, alignItems: 'center' } });
