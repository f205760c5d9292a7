import type {FakeServer} from '../fakeServer/fakeServer';

export const mountFakeTransitAgency = (_fakeServer: FakeServer) => ({
  environment: {},
});
