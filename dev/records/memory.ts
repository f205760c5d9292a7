import type {recordEndpoints} from '../../domain/records/endpoints';
import type {Handlers, Memory} from '../memory/memory';

export const createMemoryRecords = (
  _memory: Memory,
): Handlers<typeof recordEndpoints> => ({});
