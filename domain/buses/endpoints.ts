import type {EndpointGroup} from '../endpoint';

export const busEndpoints = {} as const satisfies EndpointGroup;
