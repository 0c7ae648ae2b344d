import {
  HIGH_BAND_START,
  MAX_BALANCE_INDEX,
  MID_BAND_START,
} from '../../domain/balance/balanceIndex';

/** The column at the right of a plot that holds the value axis's labels. */
export const VALUE_AXIS_WIDTH = 30;
/** The row below a plot that holds the category or time labels. */
export const LABEL_ROW_HEIGHT = 22;

export const INDEX_TICKS = [MID_BAND_START, HIGH_BAND_START, MAX_BALANCE_INDEX];
