import type {EndpointGroup} from '../endpoint';

export const privacyEndpoints = {} as const satisfies EndpointGroup;
