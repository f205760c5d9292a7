import AsyncStorage from '@react-native-async-storage/async-storage';
import {ActivityIndicator} from 'react-native';
import type {Devices} from '../../../src/shared/services/devices';
import {watchConnection} from './connection';
import Frame from './Frame';
import {localNotifications} from './localNotifications';
import {photoPicker} from './photoPicker';
import {geolocation} from './geolocation';
import {maps} from './maps';

export const browserDevices: Devices = {
  storage: AsyncStorage,
  safeArea: null,
  watchConnection,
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
