import type {mailEndpoints} from '../../domain/mail/endpoints';
import type {Handlers, Memory} from '../memory/memory';

export const createMemoryMail = (
  _memory: Memory,
): Handlers<typeof mailEndpoints> => ({});
