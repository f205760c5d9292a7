import AsyncStorage from '@react-native-async-storage/async-storage';
import {Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import type {Devices} from '../devices';
import {watchConnection} from './connection';
import PhoneSpinner from './PhoneSpinner';
import PhoneWebView from './PhoneWebView';
import {localNotifications} from './localNotifications';
import {photoPicker} from './photoPicker';
import {geolocation} from './geolocation';
import {maps} from './maps';

export const phoneDevices: Devices = {
  storage: AsyncStorage,
  safeArea: initialWindowMetrics,
  watchConnection,
  hideSplash: () => BootSplash.hide({fade: true}),
  shareText: async message => {
    await Share.share({message});
  },
  localNotifications,
  photoPicker,
  geolocation,
  maps,
  Spinner: PhoneSpinner,
  WebView: PhoneWebView,
};
