import {BUS_LINE, BUS_STOP, BUSES} from '../../routes/buses';
import {defineScreen} from '../../routes/route';
import BusesScreen from './BusesScreen';
import BusLineScreen from './BusLineScreen';
import BusStopScreen from './BusStopScreen';

export const busScreens = [
  defineScreen(BUSES, BusesScreen),
  defineScreen(BUS_STOP, BusStopScreen),
  defineScreen(BUS_LINE, BusLineScreen),
];
