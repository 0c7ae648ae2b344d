import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { DayMark } from '../../components/icons/DayMark';
import { AppText } from '../../components/text/AppText';
import { DAYS_PER_WEEK } from '../../domain/calendar/duration';
import type { LocalDate } from '../../domain/calendar/localDate';
import { type CalendarDay } from '../../domain/streak/streakCalendar';
import { formatDate, formatWeekday } from '../../i18n/formatters';
import { useLanguage } from '../../store/settings/useSettings';
import { MIN_HEIGHTS, RADII, SPACING } from '../../theme/layout';
import { useCalendarMargin } from './useCalendarMargin';

const MARK_SIZE = 36;

interface DayCellProps {
  day: CalendarDay | null;
  onSelect: (date: LocalDate) => void;
}

function DayCell({ day, onSelect }: DayCellProps): ReactElement {
  const { t } = useTranslation('streak');
  const language = useLanguage();
  const mark = day && <DayMark kind={day.mark} size={MARK_SIZE} date={day.date} />;
  if (!day?.mark) return <View style={styles.cell}>{mark}</View>;
  return (
    <Touchable
      aria-label={`${formatDate(day.date, 'weekdayLong', language)}, ${t(`mark.${day.mark}`)}`}
      accessibilityHint={t('calendar.dayHint')}
      onPress={() => onSelect(day.date)}
      style={styles.cell}
    >
      {mark}
    </Touchable>
  );
}

interface MonthGridProps {
  weeks: (CalendarDay | null)[][];
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ weeks, onSelect }: MonthGridProps): ReactElement {
  const language = useLanguage();
  const paddingHorizontal = Math.max(0, useCalendarMargin());
  return (
    <View style={{ paddingHorizontal }}>
      <View aria-hidden style={styles.week}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => (
          <AppText
            key={weekdayIndex}
            variant="labelMedium"
            color="onSurfaceVariant"
            isCentered
            style={styles.weekday}
          >
            {formatWeekday(weekdayIndex, 'narrow', language)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, weekdayIndex) => (
            <DayCell key={weekdayIndex} day={day} onSelect={onSelect} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: SPACING.xs },
  cell: {
    flex: 1,
    height: MIN_HEIGHTS.touchTarget,
    borderRadius: RADII.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
