import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { DayMark } from '../../components/icons/DayMark';
import { Tile } from '../../components/layout/Tile';
import { AppText } from '../../components/text/AppText';
import type { LocalDate } from '../../domain/calendar/localDate';
import type { DayMarkKind } from '../../domain/streak/streakCalendar';
import { formatDate } from '../../i18n/formatters';
import type { StreakMonth } from '../../store/queries/streakMonth';
import { useLanguage } from '../../store/settings/useSettings';
import { SPACING, TILE_PADDING } from '../../theme/layout';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';

const LEGEND_KINDS: DayMarkKind[] = ['met', 'shielded', 'missed', 'open'];
/** In the legend only for a month that has such a day. */
const RARE_KINDS: DayMarkKind[] = ['noData', 'unrated'];

interface CalendarTileProps {
  month: StreakMonth;
  onMonthChange: (monthStart: LocalDate) => void;
}

export function CalendarTile({ month, onMonthChange }: CalendarTileProps): ReactElement {
  const { t } = useTranslation('streak');
  const language = useLanguage();
  // The selection outlives the sheet's visibility, so that it keeps its content as it closes.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { monthStart, previousMonthStart, nextMonthStart, weeks } = month;
  const days = weeks.flat();
  const selectedDay = days.find((day) => day?.date === selectedDate);
  const rareKinds = RARE_KINDS.filter((kind) => days.some((day) => day?.mark === kind));

  const openDay = (date: LocalDate): void => {
    setSelectedDate(date);
    setIsSheetVisible(true);
  };

  return (
    <Tile isPadded={false}>
      <View style={styles.header}>
        <AppText
          role="heading"
          // Text, unlike View, ignores aria-live.
          accessibilityLiveRegion="polite"
          variant="titleLarge"
          style={styles.title}
        >
          {formatDate(monthStart, 'month', language)}
        </AppText>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          isDisabled={!previousMonthStart}
          onPress={() => previousMonthStart && onMonthChange(previousMonthStart)}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          isDisabled={!nextMonthStart}
          onPress={() => nextMonthStart && onMonthChange(nextMonthStart)}
        />
      </View>
      <MonthGrid weeks={weeks} onSelect={openDay} />
      <View aria-hidden style={styles.legend}>
        {[...LEGEND_KINDS, ...rareKinds].map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <DayMark kind={kind} size={14} />
            <AppText variant="labelMedium" color="onSurfaceVariant">
              {t(`mark.${kind}`)}
            </AppText>
          </View>
        ))}
      </View>
      {selectedDay?.mark && (
        <DaySheet
          date={selectedDay.date}
          mark={selectedDay.mark}
          summary={selectedDay.summary}
          onboardedAtMs={month.onboardedAtMs}
          isVisible={isSheetVisible}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingLeft: TILE_PADDING,
  },
  title: { flex: 1, fontSize: 20 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    rowGap: SPACING.xs,
    padding: SPACING.sm,
    paddingBottom: TILE_PADDING,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
