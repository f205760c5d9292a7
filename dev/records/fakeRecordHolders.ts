import type {FakeServer} from '../fakeServer/fakeServer';

export const mountFakeRecordHolders = (_fakeServer: FakeServer) => {};
