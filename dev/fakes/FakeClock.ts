import { HOUR_MS, MINUTE_MS } from '../../src/domain/calendar/duration';
import type { Uptime } from '../../src/domain/usage/tracking';
import type { Clock } from '../../src/services/Clock';

// Every zone changes its offset on a quarter hour, so one lookup serves that whole interval.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

function createOffsetReader(timeZoneName: string): (instantMs: number) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: timeZoneName,
    timeZoneName: 'longOffset',
  });
  const offsetsByInterval = new Map<number, number>();
  return (instantMs) => {
    const intervalIndex = Math.floor(instantMs / OFFSET_INTERVAL_MS);
    let offsetMinutes = offsetsByInterval.get(intervalIndex);
    if (offsetMinutes === undefined) {
      const [, sign = '+', hours = 0, minutes = 0] =
        /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instantMs)) ?? [];
      offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
      offsetsByInterval.set(intervalIndex, offsetMinutes);
    }
    return offsetMinutes;
  };
}

/** A clock that moves only when it is told to. `timeZoneName` is an IANA name. */
export class FakeClock implements Clock {
  uptime = { bootCount: 1, elapsedMs: HOUR_MS };
  private nowMs: number;
  private readOffsetMinutes: (instantMs: number) => number;

  constructor(nowMs: number, timeZoneName: string) {
    this.nowMs = nowMs;
    this.readOffsetMinutes = createOffsetReader(timeZoneName);
  }

  getNowMs(): number {
    return this.nowMs;
  }

  getUptime(): Uptime {
    return { ...this.uptime };
  }

  getUtcOffsetMinutes(instantMs: number): number {
    return this.readOffsetMinutes(instantMs);
  }

  /** Moves the wall clock and the uptime forward to `instantMs`. */
  advanceTo(instantMs: number): void {
    if (instantMs < this.nowMs) {
      throw new RangeError(`instantMs ${instantMs} is before nowMs ${this.nowMs}.`);
    }
    this.uptime.elapsedMs += instantMs - this.nowMs;
    this.nowMs = instantMs;
  }

  /** Changes the wall clock and leaves the uptime, as a change in Android's settings does. */
  setWallClock(instantMs: number): void {
    this.nowMs = instantMs;
  }

  setTimeZone(timeZoneName: string): void {
    this.readOffsetMinutes = createOffsetReader(timeZoneName);
  }
}
