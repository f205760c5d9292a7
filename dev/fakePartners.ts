import {MINUTE} from '../domain/time';
import {mountFakeIdentityProvider} from './account/fakeIdentityProvider';
import {mountFakeUtilities} from './bills/fakeUtilities';
import {mountFakeTransitAgency} from './buses/fakeTransitAgency';
import {startFakeServer, type FakeServerOptions} from './fakeServer/fakeServer';
import {mountFakeHospitals} from './hospitals/fakeHospitals';
import {mountFakePortal} from './matters/fakePortal';
import {mountFakeBank} from './payments/fakeBank';
import {mountFakeRecordHolders} from './records/fakeRecordHolders';

/** Starts a fake of every partner system. A server configured with `environment` calls them through its real adapters. */
export const startFakePartners = async (options: FakeServerOptions) => {
  const fakeServer = await startFakeServer(options);
  mountFakeIdentityProvider(fakeServer);
  mountFakeBank(fakeServer);
  mountFakeRecordHolders(fakeServer);
  mountFakeUtilities(fakeServer);
  const hospitals = mountFakeHospitals(fakeServer);
  const portal = mountFakePortal(fakeServer);
  const transitAgency = mountFakeTransitAgency(fakeServer);
  let publishTimer: ReturnType<typeof setInterval> | undefined;

  return {
    ...fakeServer,
    environment: {...fakeServer.environment, ...transitAgency.environment},

    /** Pushes the partners' feeds to the API. Call it after the API starts listening. */
    async publish() {
      await Promise.all([hospitals.publish(), portal.publish()]);
      fakeServer.onClockSet(hospitals.publish);
      publishTimer = setInterval(
        () => hospitals.publish().catch(console.error),
        MINUTE,
      );
    },

    async close() {
      clearInterval(publishTimer);
      await fakeServer.close();
    },
  };
};
