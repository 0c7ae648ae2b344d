import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon';
import { BarChart } from '../../components/charts/BarChart';
import { FigureTiles } from '../../components/FigureTiles';
import { GradeChip } from '../../components/GradeChip';
import { GradePicker } from '../../components/GradePicker';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sentence } from '../../components/Sentence';
import { Tile } from '../../components/Tile';
import type { AppGrade } from '../../domain/apps/appGrade';
import type { TrendedApp } from '../../store/statistics';
import { useLanguage } from '../../store/useSettings';
import { buildTrendChart, formatTrendSentence } from './appTrendView';

function GradeTile({ app }: { app: AppGrade }): ReactElement {
  const { t } = useTranslation(['appTrend', 'common']);
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <Tile isPadded={false}>
      <ListRow
        title={t('grade')}
        aria-label={`${t('grade')}, ${t(`common:grade.${app.grade}`)}`}
        trailing={<GradeChip grade={app.grade} />}
        hasChevron
        onPress={() => setIsPickerVisible(true)}
      />
      <ListRow
        title={t('allGrades')}
        hasChevron
        hasDivider
        onPress={() => navigation.navigate('AppGrades')}
      />
      <GradePicker
        app={app}
        isVisible={isPickerVisible}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </Tile>
  );
}

interface AppTrendContentProps {
  trendedApp: TrendedApp;
  onChooseApp: () => void;
}

export function AppTrendContent({ trendedApp, onChooseApp }: AppTrendContentProps): ReactElement {
  const { t } = useTranslation('appTrend');
  const language = useLanguage();
  const { app, trend } = trendedApp;
  return (
    <>
      <Tile isPadded={false}>
        <ListRow
          title={app.label}
          isTitleTruncated
          subtitle={t('chooseAnother')}
          leading={<AppIcon packageId={app.packageId} label={app.label} />}
          trailing={<Icon name="chevron-down" />}
          onPress={onChooseApp}
        />
      </Tile>
      <Sentence>{formatTrendSentence(trendedApp, language)}</Sentence>
      {trend.isUsed && (
        <>
          <BarChart key={app.packageId} model={buildTrendChart(trendedApp, language)} />
          <FigureTiles
            figures={[
              { value: trend.todayMin, label: t('todayMin') },
              { value: trend.averageMin ?? '–', label: t('averageMin') },
              { value: trend.maxMin, label: t('maxMin') },
            ]}
          />
        </>
      )}
      <GradeTile app={app} />
    </>
  );
}
