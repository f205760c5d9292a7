import type {ComponentType} from 'react';
import type {Metrics} from 'react-native-safe-area-context';
import {createRequiredContext} from '../utils/createRequiredContext';
import type {LocalNotifications} from './localNotifications';
import type {PhotoPicker} from './photoPicker';
import type {Geolocation} from './geolocation';
import type {Maps} from './maps';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface SpinnerProps {
  color: string;
  size: number;
}

export interface WebViewProps {
  url: string;
  title: string;
  /** Called before every navigation. Returning false blocks it. */
  shouldLoadUrl(url: string): boolean;
  onLoaded(): void;
  onFailed(): void;
  onMessage(message: string): void;
}

/** Platform capabilities, injected into the app by its entry point. */
export interface Devices {
  storage: KeyValueStorage;
  safeArea: Metrics | null;
  /** Reports the connection now and at each change, until the returned function is called. */
  watchConnection(report: (online: boolean) => void): () => void;
  hideSplash(): void;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
  localNotifications: LocalNotifications;
  photoPicker: PhotoPicker;
  geolocation: Geolocation;
  maps: Maps;
  Spinner: ComponentType<SpinnerProps>;
  WebView: ComponentType<WebViewProps>;
}

export const [DevicesContext, useDevices] =
  createRequiredContext<Devices>('devices');
