import type {ComponentType, ReactNode} from 'react';
import type {Position} from '../../../domain/buses/geo';

export interface MapMarker {
  id: string;
  position: Position;
  /** For screen readers. */
  label: string;
  /** Centred on `position`. */
  icon: ReactNode;
  onPress?(): void;
}

/** Positions are WGS-84. The implementation converts them to the datum of its tiles. */
export interface MapViewProps {
  center: Position;
  /** At least this distance around `center` is visible. */
  radiusMeters: number;
  /** Later markers are drawn over earlier ones. */
  markers: MapMarker[];
  dark: boolean;
  /** Never called if the tile service is unreachable. */
  onLoaded(): void;
}

export interface Maps {
  /** `MapView` must not be mounted when this returns false. */
  isAvailable(): boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
