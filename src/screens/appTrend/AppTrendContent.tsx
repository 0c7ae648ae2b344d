import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/apps/AppIcon';
import { GradeChip } from '../../components/apps/GradeChip';
import { GradePicker } from '../../components/apps/GradePicker';
import { BarChart } from '../../components/charts/BarChart';
import { Icon } from '../../components/icons/Icon';
import { FigureTiles } from '../../components/layout/FigureTiles';
import { ListRow } from '../../components/layout/ListRow';
import { Tile } from '../../components/layout/Tile';
import { Sentence } from '../../components/text/Sentence';
import type { AppGrade } from '../../domain/apps/appGrade';
import type { AppWithTrend } from '../../store/queries/statistics';
import { useLanguage } from '../../store/settings/useSettings';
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
  appWithTrend: AppWithTrend;
  onChooseApp: () => void;
}

export function AppTrendContent({ appWithTrend, onChooseApp }: AppTrendContentProps): ReactElement {
  const { t } = useTranslation('appTrend');
  const language = useLanguage();
  const { app, trend } = appWithTrend;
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
      <Sentence>{formatTrendSentence(appWithTrend, language)}</Sentence>
      {trend.isUsed && (
        <>
          <BarChart key={app.packageId} model={buildTrendChart(appWithTrend, language)} />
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
