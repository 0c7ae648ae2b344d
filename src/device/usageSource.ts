import { usageStatsModule } from '../../modules/usage-stats';
import type { UsageSource } from '../services/UsageSource';

export const usageSource: UsageSource = {
  queryEvents: (fromMs, toMs) => usageStatsModule.queryEvents(fromMs, toMs),

  onScreenState(listener) {
    const subscription = usageStatsModule.addListener('onScreenState', ({ isScreenOn }) =>
      listener(isScreenOn),
    );
    return () => subscription.remove();
  },

  hasAccess: () => usageStatsModule.hasAccess(),
};
