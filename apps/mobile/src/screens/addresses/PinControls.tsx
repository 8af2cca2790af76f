import { addressFieldsSchema } from '@pasyal/core/contracts/addresses';
import type { Coordinates } from '@pasyal/core/rules/distance';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../design-system/components/Button';
import { Notice } from '../../design-system/components/Notice';
import { TextField } from '../../design-system/components/TextField';
import { useServices, type LocationResult } from '../../services/Services';

const pinSchema = addressFieldsSchema.pick({ lat: true, lng: true });

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Parses `14.5547, 121.0244`, with or without the parentheses that maps apps copy. */
function parseCoordinates(text: string): Coordinates | null {
  const [, lat, lng] = /^[\s(]*(-?\d+\.\d+)[\s,]+(-?\d+\.\d+)[\s)]*$/.exec(text) ?? [];
  return pinSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data ?? null;
}

interface PinControlsProps {
  pin: Coordinates | null;
  onChange: (pin: Coordinates | null) => void;
}

/** Sets the pin from the phone's location or, in a build without a map, from typed coordinates. */
export function PinControls({ pin, onChange }: PinControlsProps): ReactNode {
  const { location, MapView } = useServices();
  const [locationStatus, setLocationStatus] = useState<LocationResult['status']>('granted');
  const [coordinatesText, setCoordinatesText] = useState(pin ? formatCoordinates(pin) : '');
  const isDenied = locationStatus === 'denied';

  async function pinCurrentLocation(): Promise<void> {
    const result = await location.getCurrentLocation();
    setLocationStatus(result.status);
    if (result.status !== 'granted') return;
    setCoordinatesText(formatCoordinates(result.coordinates));
    onChange(result.coordinates);
  }

  function changeCoordinatesText(text: string): void {
    setCoordinatesText(text);
    onChange(parseCoordinates(text));
  }

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={LocateFixed}
        label="Use my location"
        onPress={pinCurrentLocation}
      />
      {locationStatus !== 'granted' && (
        <Notice
          tone="info"
          icon={LocateOff}
          title={isDenied ? 'Location is off' : 'We couldn’t find your location'}
          message={`You can still ${MapView ? 'move the map to your door' : 'paste your coordinates below'}.`}
          action={
            isDenied ? { label: 'Open Settings', onPress: () => Linking.openSettings() } : undefined
          }
        />
      )}
      {!MapView && (
        <TextField
          label="Coordinates"
          icon={MapPin}
          placeholder="14.55470, 121.02440"
          hint="Not there now? Hold the spot in your maps app and copy the numbers."
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={coordinatesText}
          onChangeText={changeCoordinatesText}
        />
      )}
    </>
  );
}
