import type {Maps} from '../../../src/shared/services/maps';

export const maps: Maps = {};
