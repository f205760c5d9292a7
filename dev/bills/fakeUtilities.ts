import type {FakeServer} from '../fakeServer/fakeServer';

export const mountFakeUtilities = (_fakeServer: FakeServer) => {};
