import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import moment from 'moment';
import type { SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { SqlJsDriver } from '../fakes/SqlJsDriver';
import { buildScenario } from '../scenarios/buildScenario';
import { SCENARIOS } from '../scenarios/scenarios';
import { BrowserDocuments } from './BrowserDocuments';
import type { PreviewOptions } from './previewOptions';
import { createSnapshot, restoreSnapshot, type Snapshot } from './snapshot';

const SAVED_PHONE_KEY = 'savedPhone';

function createBrowserServices(sqlJs: SqlJsStatic): FakeServices {
  const services = createFakeServices({
    driver: new SqlJsDriver(sqlJs),
    nowMs: 0,
    timeZoneName: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  return { ...services, documents: new BrowserDocuments(services.clock) };
}

async function buildSnapshot(sqlJs: SqlJsStatic, options: PreviewOptions): Promise<Snapshot> {
  const { scenario = 'five-weeks', time = moment().format('YYYY-MM-DD'), theme } = options;
  const [date, timeOfDay = SCENARIOS[scenario].timeOfDay] = time.split('T');
  const services = createBrowserServices(sqlJs);
  services.deviceInfo.languageCode = options.language ?? navigator.language.slice(0, 2);
  await buildScenario(services, SCENARIOS[scenario], Date.parse(`${date}T${timeOfDay}`), theme);
  return createSnapshot(services);
}

/** Returns the saved phone, or a new one when `options` names a scenario or none is saved. */
export async function loadPreviewServices(options: PreviewOptions): Promise<FakeServices> {
  const sqlJs = await initSqlJs({
    locateFile: () => Asset.fromModule(sqlWasmAsset).uri,
  });
  const savedSnapshot = options.scenario ? undefined : await get<Snapshot>(SAVED_PHONE_KEY);
  const snapshot = savedSnapshot ?? (await buildSnapshot(sqlJs, options));
  if (!savedSnapshot) await set(SAVED_PHONE_KEY, snapshot);

  // New services, as in a new process: the ones that built the scenario hold an open connection.
  const services = createBrowserServices(sqlJs);
  restoreSnapshot(services, snapshot);
  return services;
}

export async function savePreviewServices(services: FakeServices): Promise<void> {
  await set(SAVED_PHONE_KEY, await createSnapshot(services));
}
