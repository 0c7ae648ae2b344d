import type { EdgeLight, Glow } from '../../src/services/EdgeLight';
import type { Permissions } from '../../src/services/Permissions';
import { Emitter } from './Emitter';

export class FakeEdgeLight extends Emitter<Glow> implements EdgeLight {
  /** Every glow ever shown, oldest first. */
  readonly glows: Glow[] = [];

  constructor(private readonly permissions: Permissions) {
    super();
  }

  async showGlow(glow: Glow): Promise<void> {
    if (!(await this.permissions.isGranted('overlay'))) return;
    this.glows.push(glow);
    this.emit(glow);
  }
}
