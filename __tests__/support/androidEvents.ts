import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Modal } from 'react-native';
import { HOME_LINK } from '../../src/domain/outputs/homeLink';
import { flushApp } from './renderApp';

/** Android gives Back to the topmost dialog, and to the activity only when there is none. */
export async function pressHardwareBack() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  if (dialog) fireEvent(dialog, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushApp();
}

/** Delivers the widget's link to the mounted app. */
export async function openHomeLink() {
  const listeners = jest
    .mocked(Linking.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener({ url: HOME_LINK })));
  await flushApp();
}
