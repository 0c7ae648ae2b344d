import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { BarSparkline } from '../../components/charts/BarSparkline';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Tile } from '../../components/Tile';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatMinutes } from '../../i18n/formatters';
import type { TrendedApp } from '../../store/statistics';
import { useLanguage } from '../../store/useSettings';
import { GRADE_TOKENS } from '../../theme/colors';

/** Fewer bars show no trend. */
const MIN_SPARKLINE_DAY_COUNT = 7;

export function TopApps({ apps }: { apps: readonly TrendedApp[] }): ReactElement {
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
