import { registerRootComponent } from 'expo';
import { App } from '../../App';
import type { PermissionPrompt } from '../fakes/FakePermissions';
import { loadPreviewFonts } from '../loadPreviewFonts';
import { loadPreviewServices, savePreviewServices } from './loadPreviewServices';
import { PERMISSION_LABELS, PhoneSimulator } from './PhoneSimulator';
import { exposePreviewHandle } from './previewHandle';
import type { PreviewOptions } from './previewOptions';
import { simulateFontScale } from './simulateFontScale';

/** Stands in for Android's permission dialog and settings pages. */
function answerPrompt(phone: PhoneSimulator, { method, permission }: PermissionPrompt): void {
  if (permission === null) return alert('Android would open Dorong’s App info page.');
  const isGranted = phone.services.permissions.granted[permission];
  if (isGranted && method === 'request') return;
  if (
    confirm(`Android settings: turn ${PERMISSION_LABELS[permission]} ${isGranted ? 'off' : 'on'}?`)
  ) {
    phone.setPermission(permission, !isGranted);
  }
}

/** Mounts the app alone in this window, on the fake device. */
export async function startApp(options: PreviewOptions): Promise<void> {
  const [services] = await Promise.all([loadPreviewServices(options), loadPreviewFonts()]);
  const phone = new PhoneSimulator(services);
  const save = (): Promise<void> => savePreviewServices(services);

  services.database.onChange(() => {
    if (!phone.isBusy) void save();
  });
  phone.subscribe(() => {
    if (!phone.isBusy) void save();
  });
  services.permissions.promptEmitter.subscribe((prompt) => answerPrompt(phone, prompt));
  if (options.textScale) simulateFontScale(options.textScale);

  registerRootComponent(() => <App services={services} />);
  exposePreviewHandle({ phone, save });
}
