import type {EndpointGroup} from '../endpoint';

export const notificationEndpoints = {} as const satisfies EndpointGroup;
