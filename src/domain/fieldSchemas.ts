import { z } from 'zod';

/** 9999-12-31T00:00Z: later instants have no `YYYY-MM-DD` date in some time zones. */
const MAX_INSTANT_MS = 253_402_214_400_000;

export const instantSchema = z.int().min(0).max(MAX_INSTANT_MS);
export const countSchema = z.int().min(0);
export const packageIdSchema = z.string().min(1);
