import { getBand } from '../../domain/balance/balanceIndex';
import { BAND_TOKENS, type ColorToken } from '../../theme/colors';
import type { LegendItem } from './ChartLegend';

export interface ChartBar {
  /** Null is hatched as missing, unless `isBlank`. */
  value: number | null;
  /** The bar's time is before the first data or has not come yet. */
  isBlank?: boolean;
  /** Joined to its neighbours' by a dashed line. */
  average?: number | null;
  color: ColorToken;
  axisLabel?: string;
  /** The read-out of the selected bar: "Sat 16 Jan". */
  name: string;
  /** The read-out's figure: "168 min". */
  valueText: string;
}

export interface BarChartModel {
  title: string;
  bars: ChartBar[];
  /** The labelled values; the last is the top of the axis. */
  ticks: readonly number[];
  /** A limit or average, which `legend` names. */
  referenceValue?: number | null;
  /** Prints each value above its bar. */
  hasValueLabels?: boolean;
  legend: LegendItem[];
  /** The bar that is selected until the user selects another. */
  defaultIndex: number;
}

export function getIndexBarColor(balanceIndex: number): ColorToken {
  return `${BAND_TOKENS[getBand(balanceIndex)]}Fill`;
}

export function isMissingBar(bar: ChartBar): boolean {
  return bar.value === null && !bar.isBlank;
}
