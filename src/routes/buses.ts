import {defineRoute} from './route';

export const BUSES = defineRoute('Buses', 'guest');
export const BUS_LINE = defineRoute<{id: string}>('BusLine', 'guest');
