import { deviceClockModule } from '../../modules/device-clock';
import type { Clock } from '../services/Clock';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMinutes: (instantMs) => deviceClockModule.getUtcOffsetMinutes(instantMs),
  getUptime: () => ({
    bootCount: deviceClockModule.getBootCount(),
    elapsedMs: deviceClockModule.getElapsedMs(),
  }),
};
