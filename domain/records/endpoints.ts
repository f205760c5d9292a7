import type {EndpointGroup} from '../endpoint';

export const recordEndpoints = {} as const satisfies EndpointGroup;
