import KDBush from 'kdbush';
import {getBounds, type Position} from '../../domain/buses/geo';
import {selectNearbyStops} from '../../domain/buses/nearby';
import type {Stop, Timetable} from '../../domain/buses/timetable';

/** A spatial index of the timetable's stops. */
export const createStopIndex = (timetable: Timetable) => {
  const stops = [...timetable.stops.values()];
  const tree = new KDBush(stops.length);
  stops.forEach(({lng, lat}) => tree.add(lng, lat));
  tree.finish();

  return {
    findNearbyStops(center: Position, radiusMeters: number) {
      const {west, south, east, north} = getBounds([center], radiusMeters);
      const candidates = tree
        .range(west, south, east, north)
        .map(index => stops[index] as Stop);
      return selectNearbyStops(candidates, center, radiusMeters);
    },
  };
};

export type StopIndex = ReturnType<typeof createStopIndex>;
