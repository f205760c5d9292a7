import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '../../domain/time';
import {fromPortal, toPortal} from '../../server/upstream/portal';
import type {FakeServer} from '../fakeServer/fakeServer';
import {portalBackOffice} from './backOffice';
import {createOffice, type OfficeCase} from './office';
import {SAMPLE_MATTERS} from './samples';

const DELIVERY_TIMEOUT = 12 * SECOND;
const POLL_INTERVAL = 20;

export const mountFakePortal = (fakeServer: FakeServer) => {
  const portal = fakeServer.createPartner('portal', 'portal');
  const server = portal.createClient(fromPortal);
  const office = createOffice(
    fakeServer,
    fakeServer.createPersistentMap<OfficeCase>('portal cases'),
  );

  /** A job delivers submissions, so a scripted decision can arrive before its application. */
  const waitForDelivery = async (applicationId: string) => {
    const deadline = Date.now() + DELIVERY_TIMEOUT;
    while (
      office.getCase(applicationId).status === 'draft' &&
      Date.now() < deadline
    ) {
      await sleep(POLL_INTERVAL);
    }
  };

  portal.handleMessage(toPortal.uploadFile, ({applicationId, fileId}) => {
    const {fileIds} = office.getCase(applicationId);
    office.updateCase(applicationId, {
      fileIds: [...new Set([...fileIds, fileId])],
    });
    return {};
  });
  portal.handleMessage(
    toPortal.submitApplication,
    (submission, {shouldReject}) =>
      office.receiveSubmission(submission, shouldReject),
  );
  portal.handleMessage(
    toPortal.withdrawApplication,
    ({applicationId}, {shouldReject}) =>
      office.withdrawCase(applicationId, shouldReject),
  );
  portal.handleMessage(toPortal.queryApplication, ({applicationId}) =>
    office.getCase(applicationId),
  );
  portal.handleMessage(
    toPortal.reportFeePayment,
    ({applicationId, amountFen}) => {
      office.updateCase(applicationId, {paidFen: amountFen});
      return {};
    },
  );

  fakeServer.addRoute(portalBackOffice.decideCase, async decision => {
    const {applicationId, notices} = decision;
    await waitForDelivery(applicationId);
    const {status, changes} = office.decideCase(decision);
    const change = changes.at(-1);
    for (let sentCount = 0; change && sentCount < notices; sentCount++) {
      await server.reportStatusChange({applicationId, change});
    }
    return {status};
  });

  return {
    async publish() {
      await server.publishCatalogue({
        revision: Date.now(),
        matters: SAMPLE_MATTERS,
      });
    },
  };
};
