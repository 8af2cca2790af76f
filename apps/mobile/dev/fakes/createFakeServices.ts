import type { KeyValueStorage, Services } from '../../src/services/Services';
import { createWebSocketPushChannel } from '../../src/services/webSocketPushChannel';
import { createFakeCamera, type FakeCamera } from './createFakeCamera';
import { FakeLocationService } from './FakeLocationService';
import { FakeMapView } from './FakeMapView';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePushChannel } from './FakePushChannel';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';

export interface FakeServices extends Omit<Services, 'paymentBrowser' | 'clipboard'> {
  location: FakeLocationService;
  network: FakeNetworkMonitor;
  pushChannel: FakePushChannel;
  camera: FakeCamera;
  display: Services['display'] & { isKeptAwake: boolean };
}

/** The fakes that the preview and the tests share. */
export function createFakeServices(apiUrl: string, storage: KeyValueStorage): FakeServices {
  const camera = createFakeCamera();
  const display: FakeServices['display'] = {
    isKeptAwake: false,
    keepAwake() {
      display.isKeptAwake = true;
      return () => {
        display.isKeptAwake = false;
      };
    },
  };
  return {
    apiUrl,
    keyValueStorage: storage,
    tokenStorage: {
      getToken: () => storage.getItem('token'),
      setToken: token => storage.setItem('token', token),
      deleteToken: () => storage.removeItem('token'),
    },
    location: new FakeLocationService(),
    network: new FakeNetworkMonitor(),
    pushChannel: new FakePushChannel(createWebSocketPushChannel(apiUrl)),
    camera,
    display,
    SafeAreaProvider: FakeSafeAreaProvider,
    CodeScanner: camera.CodeScanner,
    MapView: FakeMapView,
  };
}
