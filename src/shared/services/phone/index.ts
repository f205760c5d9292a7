import AsyncStorage from '@react-native-async-storage/async-storage';
import {Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import type {Devices} from '../devices';
import {watchConnection} from './connection';
import PhoneSpinner from './PhoneSpinner';
import PhoneWebView from './PhoneWebView';

export const phoneDevices: Devices = {
  storage: AsyncStorage,
  safeArea: initialWindowMetrics,
  watchConnection,
  hideSplash: () => BootSplash.hide({fade: true}),
  shareText: async message => {
    await Share.share({message});
  },
  Spinner: PhoneSpinner,
  WebView: PhoneWebView,
};
