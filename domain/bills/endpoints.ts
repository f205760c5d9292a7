import type {EndpointGroup} from '../endpoint';

export const billEndpoints = {} as const satisfies EndpointGroup;
