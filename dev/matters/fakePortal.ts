import type {FakeServer} from '../fakeServer/fakeServer';

export const mountFakePortal = (_fakeServer: FakeServer) => ({
  async publish() {},
});
