import type { LiveEvent } from '@pasyal/core/contracts/liveEvents';
import type { Coordinates } from '@pasyal/core/rules/distance';
import { createContext, use, type ComponentType, type ReactNode } from 'react';

/** Ends the subscription or effect that returned it. */
type Dispose = () => void;

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type LocationResult =
  { status: 'granted'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for permission if needed. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isConnected: boolean) => void): Dispose;
}

export interface PaymentBrowser {
  /** Resolves when the shopper is back in the app, which says nothing about the payment's result. */
  openPaymentPage(url: string): Promise<void>;
}

export interface PushChannel {
  /** Starts receiving the events of the user who owns the bearer `token`. */
  register(token: string): Dispose;
  onMessage(handler: (event: LiveEvent) => void): Dispose;
}

interface MapMarker extends Coordinates {
  id: string;
  title: string;
  isSelected: boolean;
}

/** The map fills its parent. */
export interface MapViewProps {
  /** The map moves here whenever `lat` or `lng` changes. */
  center: Coordinates;
  /** The approximate height of the visible area. */
  spanKm: number;
  markers?: MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  /** Called after a gesture moves the map, and not after `center` does. */
  onCenterChange?: (center: Coordinates) => void;
}

export type ScannerFailure = 'permissionDenied' | 'cameraUnavailable';

/** The camera preview fills its parent, and asks for permission when it mounts. */
export interface CodeScannerProps {
  isActive: boolean;
  /** Called for every camera frame that contains a code. */
  onScan: (code: string) => void;
  onFailure: (failure: ScannerFailure) => void;
}

/** What an entry point hands to the app: its configuration and everything that needs the device. */
export interface Services {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  network: NetworkMonitor;
  paymentBrowser: PaymentBrowser;
  pushChannel: PushChannel;
  clipboard: { copyText(text: string): void };
  display: { keepAwake(): Dispose };
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
  CodeScanner: ComponentType<CodeScannerProps>;
  /** Absent when the build has no Google Maps key. */
  MapView?: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
