import {MINUTE} from '../domain/time';
import {mountFakeIdentityProvider} from './account/fakeIdentityProvider';
import {mountFakeHospitals} from './hospitals/fakeHospitals';
import {mountFakeBank} from './payments/fakeBank';
import {startFakeServer, type FakeServerOptions} from './fakeServer/fakeServer';

/** Starts every outside system. A server given `environment` reaches them through its real adapters. */
export const startFakePartners = async (options: FakeServerOptions) => {
  const fakeServer = await startFakeServer(options);
  mountFakeIdentityProvider(fakeServer);
  mountFakeBank(fakeServer);
  const hospitals = mountFakeHospitals(fakeServer);

  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    ...fakeServer,

    /** Sends the server what the outside systems publish. Call it once the server listens. */
    async publish() {
      await hospitals.publish();
      fakeServer.onClockSet(hospitals.publish);
      timer = setInterval(
        () => hospitals.publish().catch(console.error),
        MINUTE,
      );
    },

    async close() {
      clearInterval(timer);
      await fakeServer.close();
    },
  };
};
