/**
 * Returns the SQL condition for the `sessions` that overlap a range, whose bounds are the SQL
 * expressions `from` and `to`. Sessions never overlap each other, so the first one that ends at or
 * after `to` is the last candidate; that bound keeps the index scan inside the range.
 */
export function buildSessionOverlap(from: string, to: string): string {
  return `sessions.endMs > ${from} AND sessions.startMs < ${to} AND sessions.endMs <=
    coalesce((SELECT min(later.endMs) FROM sessions later WHERE later.endMs >= ${to}), ${to})`;
}

/** Returns the SQL expression for the milliseconds of a session between `from` and `to`. */
export function buildSessionOverlapMs(from: string, to: string): string {
  return `min(sessions.endMs, ${to}) - max(sessions.startMs, ${from})`;
}
