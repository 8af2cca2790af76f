import type { LocationResult, LocationService } from '../../src/services/Services';

export const FAKE_LOCATIONS = {
  Pasay: { status: 'granted', coordinates: { lat: 14.5436, lng: 120.9974 } },
  'Quezon City': { status: 'granted', coordinates: { lat: 14.6507, lng: 121.0494 } },
  'Cebu City': { status: 'granted', coordinates: { lat: 10.3111, lng: 123.8917 } },
  'Permission denied': { status: 'denied' },
  'No signal': { status: 'unavailable' },
} satisfies Record<string, LocationResult>;

export class FakeLocationService implements LocationService {
  result: LocationResult = FAKE_LOCATIONS.Pasay;

  getCurrentLocation(): Promise<LocationResult> {
    return Promise.resolve(this.result);
  }
}
