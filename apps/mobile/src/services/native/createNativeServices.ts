import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import Config from 'react-native-config';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../Services';
import { createWebSocketPushChannel } from '../webSocketPushChannel';
import { parseBuildConfig } from './buildConfig';
import { CameraCodeScanner } from './CameraCodeScanner';
import { getCurrentLocation } from './getCurrentLocation';
import { GoogleMapView } from './GoogleMapView';
import { createKeychainTokenStorage } from './keychainTokenStorage';
import { openPaymentPage } from './openPaymentPage';

export function createNativeServices(): Services {
  const { apiUrl, hasMapsKey } = parseBuildConfig(Config);
  // The app tracks whether its own API is reachable. NetInfo would poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    // Unlike a createAsyncStorage() database, the default one is excluded from iCloud backups.
    keyValueStorage: AsyncStorage,
    tokenStorage: createKeychainTokenStorage(AsyncStorage),
    location: { getCurrentLocation },
    network: {
      // isConnected is null while the state is unknown.
      subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
    },
    paymentBrowser: { openPaymentPage },
    pushChannel: createWebSocketPushChannel(apiUrl),
    clipboard: { copyText: text => Clipboard.setString(text) },
    display: {
      keepAwake() {
        activateKeepAwake();
        return deactivateKeepAwake;
      },
    },
    SafeAreaProvider,
    CodeScanner: CameraCodeScanner,
    MapView: hasMapsKey ? GoogleMapView : undefined,
  };
}
