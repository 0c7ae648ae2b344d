import type { Services } from '../../services/Services';
import { GLOW } from './publishEdgeLight';

/** Shows the glow once. It does not count towards the interval between a session's glows. */
export function previewEdgeLight({ edgeLight }: Pick<Services, 'edgeLight'>): Promise<void> {
  return edgeLight.showGlow(GLOW);
}
