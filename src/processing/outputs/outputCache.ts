import { Mutex } from 'async-mutex';
import type { Services } from '../../services/Services';

/** What this process last published. A key is the serialized content of an output. */
interface OutputCache {
  mutex: Mutex;
  notificationKey: string | null;
  /** Null until the first publication. */
  noticeKeys: string[] | null;
  widgetKeysById: Map<number, string>;
}

const cachesByServices = new WeakMap<Services, OutputCache>();

export function getOutputCache(services: Services): OutputCache {
  const cache = cachesByServices.get(services) ?? {
    mutex: new Mutex(),
    notificationKey: null,
    noticeKeys: null,
    widgetKeysById: new Map(),
  };
  cachesByServices.set(services, cache);
  return cache;
}

/** Keeps a publication from saving a glow or notice of the old data over what `replaceData` writes. */
export function runBetweenPublications(
  services: Services,
  replaceData: () => Promise<void>,
): Promise<void> {
  return getOutputCache(services).mutex.runExclusive(replaceData);
}
