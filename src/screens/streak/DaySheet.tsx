import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayMark } from '../../components/icons/DayMark';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { AppText } from '../../components/text/AppText';
import type { DaySummary } from '../../domain/calendar/daySummary';
import type { LocalDate } from '../../domain/calendar/localDate';
import { getUnratedCause } from '../../domain/streak/rateDay';
import type { DayMarkKind } from '../../domain/streak/streakCalendar';
import { formatDate } from '../../i18n/formatters';
import { useLanguage } from '../../store/settings/useSettings';
import { SPACING } from '../../theme/layout';
import { DayResults } from './DayResults';

interface DaySheetProps {
  date: LocalDate;
  mark: DayMarkKind;
  summary: DaySummary | null;
  onboardedAtMs: number | null;
  isVisible: boolean;
  onDismiss: () => void;
}

export function DaySheet({
  date,
  mark,
  summary,
  onboardedAtMs,
  isVisible,
  onDismiss,
}: DaySheetProps): ReactElement {
  const { t } = useTranslation('streak');
  const title = formatDate(date, 'weekdayLong', useLanguage());
  const unratedCause = summary && getUnratedCause(summary, onboardedAtMs);
  const explanationKey = mark === 'unrated' ? unratedCause : mark;
  return (
    <BottomSheet isVisible={isVisible} label={title} onDismiss={onDismiss}>
      <View style={styles.header}>
        <DayMark kind={mark} size={44} date={date} />
        <View style={styles.titles}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t(`mark.${mark}`)}
          </AppText>
        </View>
      </View>
      {explanationKey && (
        <AppText variant="bodyLarge" style={styles.explanation}>
          {t(`day.explanation.${explanationKey}`)}
        </AppText>
      )}
      {summary && <DayResults day={summary} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  explanation: { marginVertical: SPACING.sm },
});
