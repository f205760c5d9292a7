import {SECOND} from '../../../domain/time';
import {createTaskSet} from '../taskSet';
import {forwardRequest, startHttpProxy} from './httpProxy';

const REPLY_DROP_RATE = 0.04;
const NOTICE_LOSS_RATE = 0.2;
const NOTICE_REPEAT_RATE = 0.2;
const NOTICE_DELAY_RATE = 0.25;
const MAX_NOTICE_DELAY = 4 * SECOND;

/** These partners do not retry a notice. Hospitals retry their messages until acknowledged. */
const NOTICE_PATHS = ['/partners/bank', '/partners/portal'];
const NOTICE_ACKNOWLEDGEMENT = {status: 200, headers: {}, body: '{}'};

/** The server's public address. It drops replies, and loses, repeats and reorders notices. */
export const startLoadBalancer = async ({port, cluster, random, history}) => {
  const deliveries = createTaskSet();
  let hasFaults = false;

  const forwardToCluster = async request => {
    const server = random.pick(cluster.listProcesses());
    return server && forwardRequest(server.url, request);
  };

  const shouldInject = (faultName, rate) => {
    const isInjected = hasFaults && random.chance(rate);
    if (isInjected) {
      history.countFault(faultName);
    }
    return isInjected;
  };

  const deliverNotice = async request => {
    if (shouldInject('notices delayed', NOTICE_DELAY_RATE)) {
      await random.sleepUpTo(MAX_NOTICE_DELAY);
    }
    await forwardToCluster(request);
  };

  const relayNotice = request => {
    if (shouldInject('notices lost', NOTICE_LOSS_RATE)) {
      return;
    }
    deliveries.trackTask(deliverNotice(request));
    if (shouldInject('notices repeated', NOTICE_REPEAT_RATE)) {
      deliveries.trackTask(deliverNotice(request));
    }
  };

  const listener = await startHttpProxy(port, async (request, signal) => {
    if (hasFaults && NOTICE_PATHS.includes(request.path)) {
      relayNotice(request);
      return NOTICE_ACKNOWLEDGEMENT;
    }
    const response = await forwardToCluster({...request, signal});
    return shouldInject('server replies dropped', REPLY_DROP_RATE)
      ? undefined
      : response;
  });

  return {
    close: listener.close,
    waitUntilIdle: deliveries.waitUntilEmpty,
    enableFaults() {
      hasFaults = true;
    },
  };
};
