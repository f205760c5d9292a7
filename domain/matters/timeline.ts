import type {ApplicationStatus, StatusChange} from './applicationSchemas';

/**
 * A portal status change or a resident's submission. A submission carries the `sequence` of the
 * change that it answers, or 0 if it is the first.
 */
export interface TimelineEvent extends Omit<StatusChange, 'status'> {
  status: StatusChange['status'] | 'submitted';
}

/** Ordered by `sequence`. An application's status is derived from it. */
export type Timeline = TimelineEvent[];

export const OPEN_STATUSES: ApplicationStatus[] = [
  'submitted',
  'accepted',
  'supplement_requested',
];

/** The statuses in which the resident can add and remove photos. */
export const EDITABLE_STATUSES: ApplicationStatus[] = [
  'draft',
  'supplement_requested',
];

/** True for an application that ended without approval. Its fee is refunded and it can be copied. */
export const isUnsuccessful = (status: ApplicationStatus): boolean =>
  status === 'rejected' || status === 'withdrawn';

export const isFinal = (status: ApplicationStatus): boolean =>
  status === 'approved' || isUnsuccessful(status);

export const getStatus = (timeline: Timeline): ApplicationStatus =>
  timeline.at(-1)?.status ?? 'draft';

export const getLatestSequence = (timeline: Timeline): number =>
  timeline.at(-1)?.sequence ?? 0;

export const getDueDate = (timeline: Timeline) =>
  timeline.filter(({dueDate}) => dueDate).at(-1)?.dueDate;

export const getSubmissions = (timeline: Timeline): Timeline =>
  timeline.filter(({status}) => status === 'submitted');

/** A `dueDate` proves acceptance even if the `accepted` change has not arrived yet. */
export const canWithdraw = (timeline: Timeline): boolean =>
  OPEN_STATUSES.includes(getStatus(timeline)) &&
  !timeline.some(({status, dueDate}) => status === 'accepted' || dueDate);

export const appendSubmission = (timeline: Timeline, now: Date): Timeline => [
  ...timeline,
  {
    status: 'submitted',
    sequence: getLatestSequence(timeline),
    at: now.toISOString(),
  },
];

/** Inserts `change` by sequence. Returns `timeline` itself for a duplicate, or if an event would follow a final one. */
export const insertStatusChange = (
  timeline: Timeline,
  change: StatusChange,
): Timeline => {
  const earlier = timeline.filter(({sequence}) => sequence < change.sequence);
  const later = timeline.filter(({sequence}) => sequence > change.sequence);
  const isApplicable =
    OPEN_STATUSES.includes(getStatus(earlier)) &&
    !timeline.some(({sequence}) => sequence === change.sequence) &&
    (later.length === 0 || !isFinal(change.status));
  return isApplicable ? [...earlier, change, ...later] : timeline;
};
