import NetInfo from '@react-native-community/netinfo';
import type {Devices} from '../devices';

export const watchConnection: Devices['watchConnection'] = report => {
  // The reachability probe asks a Google host, which mainland phones cannot reach.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(({isConnected}) =>
    report(isConnected !== false),
  );
};
