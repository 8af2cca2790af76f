import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { Platform, ReactNativeVersion } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { WebSocket } from 'ws';

configure({ asyncUtilTimeout: 15_000 });

// The preset reports version 1000, which makes React Navigation use a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// The test renderer has no native views, and the bottom sheet warns about a view without a handle.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// @gorhom/bottom-sheet causes Reanimated warnings that the app cannot act on.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Node 20 has no WebSocket global. Unlike the phone's, this one throws without an error listener.
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

// The timers of RTK Query and redux-persist outlive the app, and would keep the worker from exiting.
for (const name of ['setTimeout', 'setInterval']) {
  const startTimer = globalThis[name];
  globalThis[name] = (...args) => startTimer(...args).unref();
}

let consoleMessages = [];

beforeEach(() => {
  // Responses from the real server arrive at any time, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
