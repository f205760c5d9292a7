import {BOOKING_CHECKS} from './bookings';
import {MONEY_CHECKS} from './money';
import {OPERATION_CHECKS} from './operations';
import {SUBMISSION_CHECKS} from './submissions';

// This directory imports nothing from server/ or domain/, so it cannot share a mistake with them.
const CHECKS = {
  ...BOOKING_CHECKS,
  ...MONEY_CHECKS,
  ...SUBMISSION_CHECKS,
  ...OPERATION_CHECKS,
};

export const runAudit = snapshot =>
  Object.entries(CHECKS).map(([name, runCheck]) => {
    const {checkedCount, violations} = runCheck(snapshot);
    return {
      name,
      checkedCount,
      violations:
        checkedCount > 0 ? violations : ['The run produced nothing to check'],
    };
  });
