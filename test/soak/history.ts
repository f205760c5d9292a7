import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL = 20;

/** The calls that count towards `operationCount`. Reads, drafts and uploads are additional. */
export const OPERATION_NAMES = [
  'createAppointment',
  'rescheduleAppointment',
  'cancelAppointment',
  'createPayment',
  'submitApplication',
  'supplementApplication',
  'withdrawApplication',
];

/** Everything that was observed from outside the server during a run. */
export const createHistory = () => ({
  /** Completed calls of residents and partner staff, each with its `reply` or `errorCode`. */
  calls: [],
  /** The `application.submit` messages that the portal processed, repeats included. */
  portalSubmissions: [],
  scenarioErrors: [],
  serverErrors: [],
  faultCounts: {},
  operationCount: 0,
  scenarioCount: 0,
  processCount: 0,

  recordCall(call) {
    this.calls.push(call);
    if (OPERATION_NAMES.includes(call.name)) {
      this.operationCount += 1;
    }
  },

  async waitForOperationCount(minCount) {
    while (this.operationCount < minCount) {
      await sleep(POLL_INTERVAL);
    }
  },

  countFault(name) {
    this.faultCounts[name] = (this.faultCounts[name] ?? 0) + 1;
  },
});
