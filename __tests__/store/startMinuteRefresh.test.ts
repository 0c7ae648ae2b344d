import { MINUTE_MS } from '../../src/domain/calendar/duration';
import { startMinuteRefresh } from '../../src/store/startMinuteRefresh';
import { createStatusStore } from '../../src/store/statusStore';
import { createOutputPhone } from '../support/createOutputPhone';

afterEach(() => jest.useRealTimers());

async function startRefresh({ isServiceRunning }: { isServiceRunning: boolean }) {
  const phone = await createOutputPhone();
  const { statusService, usageSource } = phone.services;
  const statusStore = createStatusStore(phone.services);
  const refresh = jest.fn();
  await statusStore.getState().load();
  statusStore.setState({ refresh });
  statusService.isRunning = isServiceRunning;
  jest.useFakeTimers();
  startMinuteRefresh(phone.services, statusStore);
  return {
    phone,
    statusStore,
    refresh,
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
    const { refresh, advanceOneMinute, emitScreenState } = await startRefresh({
      isServiceRunning: false,
    });

    await emitScreenState(false);
    await advanceOneMinute();

    expect(refresh).not.toHaveBeenCalled();
  });

  it('refreshes at screen-on', async () => {
    const { refresh, emitScreenState } = await startRefresh({ isServiceRunning: false });

    await emitScreenState(false);
    await emitScreenState(true);

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('does not repeat the refresh of a return to the foreground at screen-on', async () => {
    const { phone, refresh, emitScreenState } = await startRefresh({ isServiceRunning: false });

    await emitScreenState(false);
    phone.services.appLifecycle.setForeground(true);
    await emitScreenState(true);

    expect(refresh).not.toHaveBeenCalled();
  });
});

describe('with the service running', () => {
  it('leaves the minute run to the service', async () => {
    const { refresh, advanceOneMinute } = await startRefresh({ isServiceRunning: true });

    await advanceOneMinute();

    expect(refresh).not.toHaveBeenCalled();
  });

  it('refreshes once the service has missed a run', async () => {
    const { refresh, advanceOneMinute } = await startRefresh({ isServiceRunning: true });

    await advanceOneMinute();
    await advanceOneMinute();

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('retries its own failed run', async () => {
    const { statusStore, refresh, advanceOneMinute } = await startRefresh({
      isServiceRunning: true,
    });
    statusStore.setState({ refreshFailure: 'unknown' });

    await advanceOneMinute();

    expect(refresh).toHaveBeenCalledTimes(1);
  });
});
