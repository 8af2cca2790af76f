import type { Coordinates } from '@pasyal/core/rules/distance';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type Details, type Region } from 'react-native-maps';
import { ColorSchemeContext } from '../../design-system/theme';
import { palette } from '../../design-system/tokens/colors';
import type { MapViewProps } from '../Services';

const KM_PER_DEGREE = 111;

function getRegion({ lat, lng }: Coordinates, spanKm: number): Region {
  const delta = spanKm / KM_PER_DEGREE;
  return { latitude: lat, longitude: lng, latitudeDelta: delta, longitudeDelta: delta };
}

export function GoogleMapView({
  center: { lat, lng },
  spanKm,
  markers = [],
  onMarkerPress,
  onCenterChange,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => getRegion({ lat, lng }, spanKm));
  const [isReady, setIsReady] = useState(false);
  const displayedCenterRef = useRef({ lat, lng });

  useEffect(() => {
    const displayedCenter = displayedCenterRef.current;
    if (!isReady || (lat === displayedCenter.lat && lng === displayedCenter.lng)) return;
    displayedCenterRef.current = { lat, lng };
    // Unlike animateToRegion, this keeps the zoom level that the user chose.
    mapRef.current?.animateCamera({ center: { latitude: lat, longitude: lng } });
  }, [isReady, lat, lng]);

  function handleRegionChange({ latitude, longitude }: Region, { isGesture }: Details): void {
    if (!isGesture) return;
    displayedCenterRef.current = { lat: latitude, lng: longitude };
    onCenterChange?.(displayedCenterRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={initialRegion}
      userInterfaceStyle={use(ColorSchemeContext)}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      style={StyleSheet.absoluteFill}
    >
      {markers.map(marker => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.title}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          pinColor={marker.isSelected ? palette.red : palette.royalBlue}
          zIndex={marker.isSelected ? 1 : 0}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </MapView>
  );
}
