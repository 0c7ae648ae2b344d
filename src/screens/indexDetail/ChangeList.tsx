import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/apps/AppIcon';
import { GradeName } from '../../components/apps/GradeName';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { Tile } from '../../components/layout/Tile';
import { AppText } from '../../components/text/AppText';
import type { AppliedChange } from '../../domain/balance/appliedChanges';
import { RATES } from '../../domain/balance/rates';
import { roundToMinutes } from '../../domain/calendar/duration';
import { formatChange, formatDuration, formatRecentTime } from '../../i18n/formatters';
import type { IndexDetail } from '../../store/queries/indexDetail';
import { useServices } from '../../store/ServicesContext';
import { useLanguage } from '../../store/settings/useSettings';
import { useAppTheme } from '../../theme/appTheme';
import { ACTIVITY_TOKENS } from './activityStyles';

function ChangeRow({ span, detail }: { span: AppliedChange; detail: IndexDetail }): ReactElement {
  const { t } = useTranslation(['indexDetail', 'common']);
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const language = useLanguage();
  const { activity, packageId, startMs, endMs } = span;
  const color = ACTIVITY_TOKENS[activity];
  const change = formatChange(span.change);
  const time = formatRecentTime(startMs, detail.timeline.range.endMs, clock, language);
  const minutes = roundToMinutes(endMs - startMs);
  const subtitle = `${time} · ${formatDuration(minutes, language)}`;
  const trailing = (
    <AppText variant="numericMedium" color={color} maxFontSizeMultiplier={1.5}>
      {change}
    </AppText>
  );

  if (activity === 'rest' || packageId === null) {
    const isDeep = minutes > roundToMinutes(RATES.rest.thresholdMs);
    const title = t(isDeep ? 'deepRest' : 'screenOff');
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        aria-label={[title, subtitle, change].join(', ')}
        leading={
          <View style={[styles.restIcon, { backgroundColor: colors.restContainer }]}>
            <Icon name={isDeep ? 'weather-night' : 'moon-waning-crescent'} size={20} color="rest" />
          </View>
        }
        trailing={trailing}
      />
    );
  }

  const label = detail.labelsByPackageId.get(packageId) ?? packageId;
  const gradeName = t(`common:grade.${activity}`);
  return (
    <ListRow
      title={label}
      subtitle={subtitle}
      aria-label={[label, gradeName, subtitle, change].join(', ')}
      leading={<AppIcon packageId={packageId} label={label} />}
      titleAccessory={<GradeName grade={activity} />}
      trailing={trailing}
    />
  );
}

interface ChangeListProps {
  heading: string;
  emptyText: string;
  spans: readonly AppliedChange[];
  detail: IndexDetail;
}

export function ChangeList({ heading, emptyText, spans, detail }: ChangeListProps): ReactElement {
  return (
    <>
      <SectionHeading>{heading}</SectionHeading>
      <Tile isPadded={spans.length === 0}>
        {spans.length === 0 && <AppText color="onSurfaceVariant">{emptyText}</AppText>}
        {spans.map((span) => (
          <ChangeRow key={span.startMs} span={span} detail={detail} />
        ))}
      </Tile>
    </>
  );
}

const styles = StyleSheet.create({
  restIcon: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
