import {MINUTE} from '../domain/time';
import {playIdentityProvider} from './account/identityProvider';
import {playHospitals} from './hospitals/hospitals';
import {playBank} from './payments/bank';
import {createStage, type StageOptions} from './stage/stage';

/** Starts every outside system. A server given `environment` reaches them through its real adapters. */
export const startStandIns = async (options: StageOptions) => {
  const stage = await createStage(options);
  playIdentityProvider(stage);
  playBank(stage);
  const hospitals = playHospitals(stage);

  let timer: NodeJS.Timeout | undefined;
  return {
    ...stage,

    /** Sends the server what the outside systems publish. Call it once the server listens. */
    async publish() {
      await hospitals.publish();
      stage.onClockSet(hospitals.publish);
      timer = setInterval(() => hospitals.publish().catch(console.error), MINUTE);
    },

    async close() {
      clearInterval(timer);
      await stage.close();
    },
  };
};
