import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { getBand } from '../../domain/balance/balanceIndex';
import type { LocalDate } from '../../domain/calendar/localDate';
import { usePermissions } from '../../store/permissions/usePermissions';
import { useStreakMonth } from '../../store/queries/streakMonth';
import { useStatus } from '../../store/status/useStatus';
import { TILE_GAP } from '../../theme/layout';
import { CalendarTile } from './CalendarTile';
import { ShieldTile } from './ShieldTile';
import { StagesTile } from './StagesTile';
import { StreakSummary } from './StreakSummary';
import { useCalendarMargin } from './useCalendarMargin';

export function StreakScreen(): ReactElement {
  const { t } = useTranslation('streak');
  const { streak, reading } = useStatus();
  const { granted } = usePermissions();
  const [monthStart, setMonthStart] = useState<LocalDate | null>(null);
  const query = useStreakMonth(monthStart);
  const marginHorizontal = Math.min(0, useCalendarMargin());
  // As on Home, the mascot sleeps while there is no current index.
  const band = reading && granted.usageAccess ? getBand(reading.balanceIndex) : 'low';
  return (
    <Screen title={t('title')}>
      <View style={{ flexGrow: 1, gap: TILE_GAP, marginHorizontal }}>
        <StreakSummary streak={streak} band={band} />
        <QueryContent query={query}>
          {(month) => (
            <>
              <CalendarTile month={month} onMonthChange={setMonthStart} />
              <ShieldTile streak={streak} />
              <StagesTile totalGoalDays={streak.totalGoalDays} />
            </>
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}
