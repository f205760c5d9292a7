import type {matterEndpoints} from '../../domain/matters/endpoints';
import type {Handlers, Memory} from '../memory/memory';
import type {MemoryPayments} from '../payments/memory';

export const createMemoryMatters = (
  _memory: Memory,
  _payments: MemoryPayments,
): Handlers<typeof matterEndpoints> => ({});
