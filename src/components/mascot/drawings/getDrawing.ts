import type { Band } from '../../../domain/balance/balanceIndex';
import type { Stage } from '../../../domain/streak/stage';
import { ADULT_DRAWINGS } from './adult';
import { EGG_DRAWING } from './egg';
import { ELDER_DRAWINGS } from './elder';
import { HATCHLING_DRAWINGS } from './hatchling';
import { JUVENILE_DRAWINGS } from './juvenile';
import type { Layer } from './shape';

const MOOD_DRAWINGS = {
  hatchling: HATCHLING_DRAWINGS,
  juvenile: JUVENILE_DRAWINGS,
  adult: ADULT_DRAWINGS,
  elder: ELDER_DRAWINGS,
};

/** The mood is content in the high band, drowsy in the mid band and asleep in the low band. */
export function getDrawing(stage: Stage, band: Band): Layer[] {
  return stage === 'egg' ? EGG_DRAWING : MOOD_DRAWINGS[stage][band];
}
