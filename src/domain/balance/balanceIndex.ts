import { z } from 'zod';
import { MINUTES_PER_DAY } from '../calendar/duration';

export const MIN_BALANCE_INDEX = 1;
export const MAX_BALANCE_INDEX = 99;
/** The value from which each window's simulation starts. */
export const INITIAL_BALANCE_INDEX = 80;
export const WINDOW_MINUTES = MINUTES_PER_DAY;

export const balanceIndexSchema = z.int().min(MIN_BALANCE_INDEX).max(MAX_BALANCE_INDEX);
export const averageIndexSchema = z.number().min(MIN_BALANCE_INDEX).max(MAX_BALANCE_INDEX);

export type Band = 'low' | 'mid' | 'high';
export const MID_BAND_START = 30;
export const HIGH_BAND_START = 60;

export function getBand(balanceIndex: number): Band {
  if (balanceIndex >= HIGH_BAND_START) return 'high';
  return balanceIndex >= MID_BAND_START ? 'mid' : 'low';
}
