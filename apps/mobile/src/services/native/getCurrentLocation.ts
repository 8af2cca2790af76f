import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationResult } from '../Services';

/** On iOS this includes the time that the permission dialog is open. */
const LOCATION_TIMEOUT_MS = 20_000;
const MAX_LOCATION_AGE_MS = 60_000;

/** The library asks for the while-in-use permission on both platforms. */
export function getCurrentLocation(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      error =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      {
        // On Android this selects GPS alone, which fails indoors and with approximate permission.
        enableHighAccuracy: Platform.OS === 'ios',
        timeout: LOCATION_TIMEOUT_MS,
        maximumAge: MAX_LOCATION_AGE_MS,
      },
    );
  });
}
