import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

/** Delivers the events of AppState and Linking, whose mocks in the preset drop their listeners. */
export const nativeEvents = new EventEmitter();

beforeEach(() => {
  nativeEvents.removeAllListeners();
  AppState.currentState = 'active';
  for (const module of [AppState, Linking]) {
    jest.mocked(module.addEventListener).mockImplementation((type, listener) => {
      nativeEvents.on(type, listener);
      return { remove: () => nativeEvents.off(type, listener) };
    });
  }
});

export function setAppState(state) {
  AppState.currentState = state;
  act(() => nativeEvents.emit('change', state));
}

/** Opens `pasyal://<link>` in the running app. */
export function openLink(link) {
  act(() => nativeEvents.emit('url', { url: `pasyal://${link}` }));
}

export function emitDeviceEvent(type, event = undefined) {
  act(() => DeviceEventEmitter.emit(type, event));
}
