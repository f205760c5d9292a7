import type {billEndpoints} from '../../domain/bills/endpoints';
import type {Handlers, Memory} from '../memory/memory';
import type {MemoryPayments} from '../payments/memory';

export const createMemoryBills = (
  _memory: Memory,
  _payments: MemoryPayments,
): Handlers<typeof billEndpoints> => ({});
