import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices, type LocationResult } from '../../services/Services';

interface DeviceLocation {
  result: LocationResult | undefined;
  openSettings: () => Promise<void>;
}

/** Requests the location on mount, and again on the return from `openSettings`. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const [result, setResult] = useState<LocationResult>();
  // Android's permission dialog also leaves the foreground, so not every return may request again.
  const isRequestDueRef = useRef(true);

  useEffect(() => {
    if (!isForeground || !isRequestDueRef.current) return;
    isRequestDueRef.current = false;
    void location.getCurrentLocation().then(setResult);
  }, [isForeground, location]);

  function openSettings(): Promise<void> {
    isRequestDueRef.current = true;
    return Linking.openSettings();
  }

  return { result, openSettings };
}
