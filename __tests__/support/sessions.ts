import { MINUTE_MS } from '../../src/domain/calendar/duration';
import { createTestPhone, type TestPhone } from './createTestPhone';

export async function createPhoneWithScreenOn(startTime = '2027-01-04T10:00:00Z') {
  const phone = await createTestPhone({ startTime });
  await phone.completeOnboarding();
  phone.turnScreenOn();
  return phone;
}

export async function listSessionMinutes(phone: TestPhone) {
  return (await phone.listSessions()).map(({ startMs, endMs }) => (endMs - startMs) / MINUTE_MS);
}
