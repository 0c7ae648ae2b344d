import { edgeLightModule } from '../../modules/edge-light';
import type { EdgeLight } from '../services/EdgeLight';

export const edgeLight: EdgeLight = {
  async showGlow(glow) {
    if (await edgeLightModule.canDrawOverlays()) await edgeLightModule.showGlow(glow);
  },
};
