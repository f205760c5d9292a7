import {groupBy, sumValues} from './audit/collections';
import {listCharges, listDeliveries} from './audit/money';
import {OPERATION_NAMES} from './history';

const MAX_PRINTED_VIOLATIONS = 5;

const summarizeOperations = ({calls}) => {
  const groups = groupBy(
    calls.filter(({name}) => OPERATION_NAMES.includes(name)),
    ({name, input}) => (input.purpose ? `${name} (${input.purpose})` : name),
  );
  const summaries = Array.from(groups, ([label, group]) => [
    label,
    {
      total: group.length,
      rejected: group.filter(({errorCode}) => errorCode).length,
      retried: group.filter(({attemptCount}) => attemptCount > 1).length,
    },
  ]);
  return Object.fromEntries(summaries.sort());
};

const summarizeMoney = snapshot => {
  const charges = listCharges(snapshot);
  const deliveries = listDeliveries(snapshot);
  const sumDeliveries = purpose =>
    sumValues(deliveries[purpose].map(([, amountFen]) => amountFen));
  return {
    'fen charged': sumValues(charges.map(({chargedFen}) => chargedFen)),
    'fen refunded': sumValues(charges.map(({refundedFen}) => refundedFen)),
    'fen in bookings': sumDeliveries('appointment'),
    'fen credited to bills': sumDeliveries('bill'),
    'fen in matter fees': sumDeliveries('matter_fee'),
  };
};

const printCheck = ({name, checkedCount, violations}) => {
  console.log(
    violations.length === 0
      ? `ok    ${name} (${checkedCount} checked)`
      : `FAIL  ${name} (${violations.length} violations, ${checkedCount} checked)`,
  );
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
    console.log(`        ${violation}`);
  }
};

export const printReport = (snapshot, checkResults) => {
  const {history} = snapshot;
  console.table(summarizeOperations(history));
  console.table(Object.fromEntries(Object.entries(history.faultCounts).sort()));
  console.table(summarizeMoney(snapshot));
  checkResults.forEach(printCheck);
};
