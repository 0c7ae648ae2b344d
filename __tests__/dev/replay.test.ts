import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readGrades, readTrace } from '../../dev/replay/readTrace';
import { replayTrace } from '../../dev/replay/replayTrace';
import { PACKAGE_PRESETS } from '../../src/domain/apps/packagePresets';
import { createTestPhone, MANAGED_APP } from '../support/createTestPhone';

const HEADER = 'timestampMs,eventType,packageId,className';
const directory = mkdtempSync(join(tmpdir(), 'dorong-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(text: string) {
  const path = join(directory, 'input');
  writeFileSync(path, text);
  return path;
}

it('reads a trace with a byte order mark, CRLF, quotes and blank lines', () => {
  const path = writeInput(`\uFEFF${HEADER}\r\n\r\n1799000000000, 15,"android",\r\n,,,\r\n`);

  expect(readTrace(path)).toEqual([
    { timestampMs: 1799000000000, eventType: 15, packageId: 'android', className: null },
  ]);
});

it.each([';', '\t'])('reads an upper-case header with the delimiter %j', (delimiter) => {
  const text = `${HEADER.toUpperCase()}\n1799000000000,15,android,\n`.replaceAll(',', delimiter);

  expect(readTrace(writeInput(text))).toMatchObject([{ eventType: 15, className: null }]);
});

it.each([
  ['a missing column', 'timestampMs,packageId,className\n', /line 1: the header lacks eventType/],
  ['no rows', `${HEADER}\n`, /line 2: the trace has no events/],
  ['a short row', `${HEADER}\n1799000000000,15,android,\n1799000000001,1\n`, /line 3/],
  ['seconds', `${HEADER}\n\n1799000000,15,android,\n`, /line 3: timestampMs "1799000000"/],
  ['a named type', `${HEADER}\n1799000000000,ON,android,\n`, /line 2: eventType "ON"/],
])('names the line of a trace with %s', (_name, text, expectedMessage) => {
  expect(() => readTrace(writeInput(text))).toThrow(expectedMessage);
});

it('names the package of an unknown grade', () => {
  expect(() => readGrades(writeInput('{"example.app": "bad"}'))).toThrow(/example\.app/);
});

it('follows the streak through a shield and a reset', async () => {
  const phone = await createTestPhone({ startTime: '2027-01-04T00:00:00Z' });
  for (const managedMinutes of [...Array(7).fill(10), 130, 130, 10, 10]) {
    phone.keepScreenOff(600);
    phone.runApp(MANAGED_APP, managedMinutes);
    phone.keepScreenOff(840 - managedMinutes);
  }

  const { days, streak } = await replayTrace(phone.services.usageSource.events, {
    timeZoneName: 'UTC',
    presets: PACKAGE_PRESETS,
    stepMinutes: 500,
  });

  expect(days.map((day) => day.status).slice(6)).toEqual([
    'met',
    'shielded',
    'missed',
    'met',
    'open',
  ]);
  expect(streak).toEqual({
    current: 1,
    best: 7,
    totalGoalDays: 8,
    shields: 0,
    goalDaysSinceShield: 1,
  });
});
