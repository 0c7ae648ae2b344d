import { MINUTE_MS } from '../../../src/domain/calendar/duration';
import { startMinuteRefresh } from '../../../src/store/status/startMinuteRefresh';
import { createStatusStore } from '../../../src/store/status/statusStore';
import { createOutputPhone } from '../../support/createOutputPhone';

afterEach(() => jest.useRealTimers());

async function startRefresh({ isServiceRunning }: { isServiceRunning: boolean }) {
  const phone = await createOutputPhone();
  const { statusService, usageSource } = phone.services;
  const statusStore = createStatusStore(phone.services);
  const refreshStatus = jest.fn();
  await statusStore.getState().reloadStatus();
  statusStore.setState({ refreshStatus });
  statusService.isRunning = isServiceRunning;
  jest.useFakeTimers();
  startMinuteRefresh(phone.services, statusStore);
  return {
    phone,
    statusStore,
    refreshStatus,
    async advanceOneMinute() {
      phone.advanceMinutes(1);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    },
    async emitScreenState(isScreenOn: boolean) {
      usageSource.screenStateEmitter.emit(isScreenOn);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

describe('without the service', () => {
  it('does not refresh while the screen is off', async () => {
    const { refreshStatus, advanceOneMinute, emitScreenState } = await startRefresh({
      isServiceRunning: false,
    });

    await emitScreenState(false);
    await advanceOneMinute();

    expect(refreshStatus).not.toHaveBeenCalled();
  });

  it('refreshes at screen-on', async () => {
    const { refreshStatus, emitScreenState } = await startRefresh({ isServiceRunning: false });

    await emitScreenState(false);
    await emitScreenState(true);

    expect(refreshStatus).toHaveBeenCalledTimes(1);
  });

  it('does not repeat the refresh of a return to the foreground at screen-on', async () => {
    const { phone, refreshStatus, emitScreenState } = await startRefresh({
      isServiceRunning: false,
    });

    await emitScreenState(false);
    phone.services.appLifecycle.setForeground(true);
    await emitScreenState(true);

    expect(refreshStatus).not.toHaveBeenCalled();
  });
});

describe('with the service running', () => {
  it('leaves the minute run to the service', async () => {
    const { refreshStatus, advanceOneMinute } = await startRefresh({ isServiceRunning: true });

    await advanceOneMinute();

    expect(refreshStatus).not.toHaveBeenCalled();
  });

  it('refreshes once the service has missed a run', async () => {
    const { refreshStatus, advanceOneMinute } = await startRefresh({ isServiceRunning: true });

    await advanceOneMinute();
    await advanceOneMinute();

    expect(refreshStatus).toHaveBeenCalledTimes(1);
  });

  it('retries its own failed run', async () => {
    const { statusStore, refreshStatus, advanceOneMinute } = await startRefresh({
      isServiceRunning: true,
    });
    statusStore.setState({ refreshFailure: 'unknown' });

    await advanceOneMinute();

    expect(refreshStatus).toHaveBeenCalledTimes(1);
  });
});
