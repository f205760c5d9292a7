import fc from 'fast-check';
import {
  appendSubmission,
  canWithdraw,
  getStatus,
  insertStatusChange,
} from '../../../domain/matters/timeline';

const NOW = new Date('2027-01-08T01:00:00Z');
const SUBMITTED = appendSubmission([], NOW);
const FINAL_STATUSES = ['approved', 'rejected', 'withdrawn'];
const PORTAL_STATUSES = ['accepted', 'supplement_requested', ...FINAL_STATUSES];

const createChange = (status, sequence, details?) => ({
  status,
  sequence,
  at: NOW.toISOString(),
  ...details,
});

const createTimeline = status =>
  ({draft: [], submitted: SUBMITTED})[status] ?? [
    ...SUBMITTED,
    createChange(status, 1),
  ];

describe.each(PORTAL_STATUSES)('a portal change to %s', nextStatus => {
  const applyTo = status =>
    getStatus(
      insertStatusChange(createTimeline(status), createChange(nextStatus, 2)),
    );

  test.each(['submitted', 'accepted', 'supplement_requested'])(
    'applies to %s',
    status => {
      expect(applyTo(status)).toBe(nextStatus);
    },
  );

  test.each(['draft', ...FINAL_STATUSES])('leaves %s unchanged', status => {
    expect(applyTo(status)).toBe(status);
  });
});

test('any order and repetition of changes yields the same timeline', () => {
  const changes = [
    'supplement_requested',
    'accepted',
    'supplement_requested',
    'approved',
  ].map((status, index) => createChange(status, index + 1));
  const deliveries = fc.shuffledSubarray([...changes, ...changes], {
    minLength: 2 * changes.length,
  });
  fc.assert(
    fc.property(deliveries, delivered => {
      expect(delivered.reduce(insertStatusChange, SUBMITTED)).toEqual([
        ...SUBMITTED,
        ...changes,
      ]);
    }),
    {seed: 3},
  );
});

test('a repeated supplement request does not undo the resubmission', () => {
  const resubmitted = appendSubmission(
    createTimeline('supplement_requested'),
    NOW,
  );
  expect(
    getStatus(
      insertStatusChange(resubmitted, createChange('supplement_requested', 1)),
    ),
  ).toBe('submitted');
});

test('a due date closes withdrawal before the acceptance itself arrives', () => {
  const change = createChange('supplement_requested', 2, {
    dueDate: '2027-01-29',
  });
  expect(canWithdraw(insertStatusChange(SUBMITTED, change))).toBe(false);
});
