import { parseArgs } from 'node:util';
import { PACKAGE_PRESETS } from '../../src/domain/apps/packagePresets';
import { readGrades, readTrace } from './readTrace';
import { replayTrace } from './replayTrace';

const USAGE =
  'Usage: npm run --silent replay -- TRACE.csv [--time-zone NAME] [--grades FILE] [--step-minutes N]';

async function runReplayCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'time-zone': { type: 'string', default: Intl.DateTimeFormat().resolvedOptions().timeZone },
      grades: { type: 'string' },
      'step-minutes': { type: 'string', default: '15' },
    },
  });
  const [tracePath] = positionals;
  if (tracePath === undefined || positionals.length > 1) throw new Error(USAGE);
  const stepMinutes = Number(values['step-minutes']);
  if (!Number.isInteger(stepMinutes) || stepMinutes < 1) {
    throw new Error(`--step-minutes must be a positive integer, not "${values['step-minutes']}".`);
  }

  const result = await replayTrace(readTrace(tracePath), {
    timeZoneName: values['time-zone'],
    presets: values.grades === undefined ? PACKAGE_PRESETS : readGrades(values.grades),
    stepMinutes,
  });
  console.log(JSON.stringify(result, null, 2));
}

runReplayCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
