import path from 'node:path';
import {SAMPLE_HOSPITALS} from '../../../dev/hospitals/samples';
import {SECOND} from '../../../domain/time';
import {createTaskSet} from '../taskSet';
import {forwardRequest, startHttpProxy} from './httpProxy';

/** Above the server's 7 s timeout, so a partner can process a message after its retry. */
const MAX_MESSAGE_DELAY = 12 * SECOND;

export const PARTNER_IDS_BY_SYSTEM = {
  bank: ['bank'],
  portal: ['portal'],
  utilities: ['water', 'gas', 'cable', 'mobile'],
  hospitals: SAMPLE_HOSPITALS.map(({id}) => id),
};

/** Carries the server's messages to the fake partners, in the mode `ok`, `slow`, `down` or `drop_replies`. */
export const startPartnerProxy = async ({partnersUrl, random, history}) => {
  const modesByPartnerId = new Map();
  const deliveries = createTaskSet();

  const deliverMessage = async request => {
    const response = await forwardRequest(partnersUrl, request);
    const {type, data} = JSON.parse(request.body);
    if (type === 'application.submit' && response.status === 200) {
      history.portalSubmissions.push(data);
    }
    return response;
  };

  const handleRequest = async request => {
    switch (modesByPartnerId.get(path.basename(request.path))) {
      case 'down':
        history.countFault('partner messages dropped');
        return undefined;
      case 'drop_replies':
        history.countFault('partner replies dropped');
        await deliverMessage(request);
        return undefined;
      case 'slow':
        history.countFault('partner messages delayed');
        await random.sleepUpTo(MAX_MESSAGE_DELAY);
        return deliverMessage(request);
      default:
        return deliverMessage(request);
    }
  };

  const listener = await startHttpProxy(0, request =>
    deliveries.trackTask(handleRequest(request)),
  );

  return {
    ...listener,
    waitUntilIdle: deliveries.waitUntilEmpty,
    setMode(system, mode) {
      for (const partnerId of PARTNER_IDS_BY_SYSTEM[system]) {
        modesByPartnerId.set(partnerId, mode);
      }
    },
  };
};
