import type {busEndpoints} from '../../domain/buses/endpoints';
import type {Handlers, Memory} from '../memory/memory';

export const createMemoryBuses = (
  _memory: Memory,
): Handlers<typeof busEndpoints> => ({});
