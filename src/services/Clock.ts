import type { TimeZone } from '../domain/calendar/localDate';
import type { Uptime } from '../domain/usage/tracking';

export interface Clock extends TimeZone {
  getNowMs(): number;
  /**
   * Time since boot, including sleep. Changes to the wall clock do not affect it, so two readings
   * with the same `bootCount` reveal such a change.
   */
  getUptime(): Uptime;
}
