import type {EndpointGroup} from '../endpoint';

export const mailEndpoints = {} as const satisfies EndpointGroup;
