import { useStore } from 'zustand';
import type { Status } from '../../domain/status';
import { useAppStores } from '../appStores';
import type { StatusState } from './statusStore';

export function useStatusStore<Selection>(selector: (state: StatusState) => Selection): Selection {
  return useStore(useAppStores().statusStore, selector);
}

/** Available in every screen except those that a storage failure can show. */
export function useStatus(): Status {
  const status = useStatusStore((state) => state.status);
  if (!status) throw new Error('useStatus was called before the status was loaded.');
  return status;
}
