import type {EndpointGroup} from '../endpoint';

export const matterEndpoints = {} as const satisfies EndpointGroup;
