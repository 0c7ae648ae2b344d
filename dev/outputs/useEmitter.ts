import { useEffect, useReducer } from 'react';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

/** Renders again each time `emitter` emits. */
export function useEmitter(emitter: { subscribe(listener: () => void): Unsubscribe }): void {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => emitter.subscribe(forceRender), [emitter]);
}
