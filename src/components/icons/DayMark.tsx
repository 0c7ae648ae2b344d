import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { splitDate, type LocalDate } from '../../domain/calendar/localDate';
import type { DayMarkKind } from '../../domain/streak/streakCalendar';
import { useAppTheme } from '../../theme/appTheme';
import type { ColorToken, Palette } from '../../theme/colors';
import { AppText } from '../text/AppText';

const VIEW_BOX = '-19 -19 38 38';
const SHIELD_PATH = 'M0 -19L16 -12V-1.5C16 8 9.5 16.5 0 19C-9.5 16.5 -16 8 -16 -1.5V-12Z';
/** The largest font scale at which two digits fit inside a mark. */
const MAX_FONT_SCALE = 1.3;

const NUMBER_COLORS: Record<DayMarkKind, ColorToken> = {
  met: 'onPrimary',
  shielded: 'surface',
  missed: 'onSurfaceVariant',
  open: 'onSurface',
  noData: 'onSurfaceVariant',
  unrated: 'onSurfaceVariant',
};

/** A mark without a number is drawn small, so its lines are thicker and its dash is centred. */
function drawMark(kind: DayMarkKind, colors: Palette, hasNumber: boolean): ReactElement {
  const lineWidth = hasNumber ? 2 : 5;
  switch (kind) {
    case 'met':
      return <Circle r={19} fill={colors.primary} />;
    case 'shielded':
      return <Path d={SHIELD_PATH} fill={colors.rest} />;
    case 'missed': {
      const y = hasNumber ? 12 : 0;
      const halfWidth = hasNumber ? 4 : 7;
      return (
        <>
          <Circle r={19} fill={colors.surfaceVariant} />
          <Line
            x1={-halfWidth}
            y1={y}
            x2={halfWidth}
            y2={y}
            stroke={colors.onSurfaceVariant}
            strokeWidth={lineWidth}
            strokeLinecap="round"
          />
        </>
      );
    }
    case 'open':
      return (
        <Circle
          r={19 - lineWidth / 2}
          fill="none"
          stroke={colors.primary}
          strokeWidth={lineWidth}
        />
      );
    case 'noData':
      return (
        <Circle
          r={17.5}
          fill="none"
          stroke={colors.outline}
          strokeWidth={0.6 * lineWidth}
          strokeDasharray={hasNumber ? [3, 3.1] : [7, 6.7]}
        />
      );
    case 'unrated':
      return (
        <Rect
          x={-16}
          y={-16}
          width={32}
          height={32}
          rx={9}
          fill="none"
          stroke={colors.outline}
          strokeWidth={0.6 * lineWidth}
        />
      );
  }
}

interface DayMarkProps {
  /** Null draws only the number. */
  kind: DayMarkKind | null;
  size: number;
  /** The date whose day of the month is shown inside the mark. */
  date?: LocalDate;
}

/** Each kind has its own shape, so that colour is never the only cue. */
export function DayMark({ kind, size, date }: DayMarkProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.mark, { width: size, height: size }]}>
      {kind && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            {drawMark(kind, colors, date !== undefined)}
          </Svg>
        </View>
      )}
      {date !== undefined && (
        <AppText
          variant="numericMedium"
          color={kind ? NUMBER_COLORS[kind] : 'onSurfaceVariant'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.number}
        >
          {splitDate(date).day}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  number: { fontSize: 14 },
});
