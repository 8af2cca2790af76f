const EARTH_RADIUS_KM = 6_371.0088;

export interface Coordinates {
  lat: number;
  lng: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function calculateGreatCircleKm(origin: Coordinates, destination: Coordinates): number {
  const latDelta = convertToRadians(destination.lat - origin.lat);
  const lngDelta = convertToRadians(destination.lng - origin.lng);
  const latScale =
    Math.cos(convertToRadians(origin.lat)) * Math.cos(convertToRadians(destination.lat));
  const haversine = Math.sin(latDelta / 2) ** 2 + latScale * Math.sin(lngDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the estimated road distance, rounded to 0.1 km. This value is shown, stored and priced. */
export function calculateRoadDistanceKm(
  mall: Coordinates & { roadDistanceFactor: number },
  destination: Coordinates,
): number {
  return Math.round(calculateGreatCircleKm(mall, destination) * mall.roadDistanceFactor * 10) / 10;
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(distanceKm < 100 ? 1 : 0)} km`;
}
