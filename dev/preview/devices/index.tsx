import AsyncStorage from '@react-native-async-storage/async-storage';
import {ActivityIndicator} from 'react-native';
import type {Devices} from '../../../src/shared/services/devices';
import Frame from './Frame';
import {localNotifications} from './localNotifications';
import {photoPicker} from './photoPicker';
import {geolocation} from './geolocation';
import {maps} from './maps';

export const browserDevices: Devices = {
  storage: AsyncStorage,
  safeArea: null,
  watchConnection(report) {
    const watching = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => report(navigator.onLine), watching);
    }
    report(navigator.onLine);
    return () => watching.abort();
  },
  hideSplash() {},
  shareText: async text => {
    // eslint-disable-next-line no-alert -- the browser's stand-in for a share sheet
    window.alert(text);
  },
  localNotifications,
  photoPicker,
  geolocation,
  maps,
  Spinner: props => <ActivityIndicator aria-hidden {...props} />,
  WebView: Frame,
};
