import type { PermissionName, Permissions } from '../../src/services/Permissions';
import { Emitter } from './Emitter';

export interface PermissionPrompt {
  method: 'request' | 'openSettings' | 'openAppInfo';
  permission: PermissionName | null;
}

/** Starts with every permission granted. A prompt is recorded and grants nothing. */
export class FakePermissions extends Emitter implements Permissions {
  granted: Record<PermissionName, boolean> = {
    usageAccess: true,
    notifications: true,
    overlay: true,
  };
  hasBatteryRestriction = false;
  readonly prompts: PermissionPrompt[] = [];
  readonly promptEmitter = new Emitter<PermissionPrompt>();

  setGranted(permission: PermissionName, isGranted: boolean): void {
    this.granted = { ...this.granted, [permission]: isGranted };
    this.emit();
  }

  async isGranted(permission: PermissionName): Promise<boolean> {
    return this.granted[permission];
  }

  async request(permission: PermissionName): Promise<void> {
    this.recordPrompt({ method: 'request', permission });
  }

  async openSettings(permission: PermissionName): Promise<void> {
    this.recordPrompt({ method: 'openSettings', permission });
  }

  async openAppInfo(): Promise<void> {
    this.recordPrompt({ method: 'openAppInfo', permission: null });
  }

  async isBatteryRestricted(): Promise<boolean> {
    return this.hasBatteryRestriction;
  }

  private recordPrompt(prompt: PermissionPrompt): void {
    this.prompts.push(prompt);
    this.promptEmitter.emit(prompt);
  }
}
