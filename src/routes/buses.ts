import {defineRoute} from './route';

export const BUSES = defineRoute('Buses', 'guest');
export const BUS_STOP = defineRoute<{id: string; name: string}>(
  'BusStop',
  'guest',
);
export const BUS_LINE = defineRoute<{
  id: string;
  directionIndex?: number;
  /** The stop whose arrivals are shown above the stop list. */
  stopId?: string;
}>('BusLine', 'guest');
