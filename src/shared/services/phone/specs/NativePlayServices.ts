import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** True if Google Play services are installed, enabled and up to date. */
  isAvailable(): boolean;
}

/** Android only: `null` on iOS. */
export default TurboModuleRegistry.get<Spec>('PlayServicesAndroid');
