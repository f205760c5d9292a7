import type {privacyEndpoints} from '../../domain/privacy/endpoints';
import type {Handlers, Memory} from '../memory/memory';

export const createMemoryPrivacy = (
  _memory: Memory,
): Handlers<typeof privacyEndpoints> => ({});
