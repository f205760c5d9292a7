import {parseArgs} from 'node:util';
import {
  listStuckJobs,
  retryStuckJobs,
  type JobFilter,
  type StuckJob,
} from '../jobs/stuckJobs';
import type {Command} from './command';
import {withDatabase} from './withDatabase';

const FILTER_USAGE = '[--kind KIND] [--subject ID]';
const HEADER = ['KIND', 'SUBJECT', 'ENQUEUED', 'FAILURES', 'LAST FAILURE'];

const parseFilter = (args: string[]): JobFilter => {
  const {values} = parseArgs({
    args,
    options: {kind: {type: 'string'}, subject: {type: 'string'}},
  });
  return {kind: values.kind, subjectId: values.subject};
};

const toColumns = (job: StuckJob) => [
  job.kind,
  job.subject_id || '-',
  job.enqueued_at.toISOString(),
  job.failures,
  job.last_failure?.replace(/\s+/g, ' ') ?? 'overdue, no attempt has finished',
];

export const jobCommands: Record<string, Command> = {
  'list-stuck-jobs': {
    usage: FILTER_USAGE,
    summary:
      'List refunds, credits, submissions and other jobs that failed or are overdue',
    async run(args) {
      const filter = parseFilter(args);
      const jobs = await withDatabase(db =>
        listStuckJobs(db, new Date(), filter),
      );
      const rows = [HEADER, ...jobs.map(toColumns)];
      console.log(
        jobs.length > 0
          ? rows.map(columns => columns.join('\t')).join('\n')
          : 'No stuck jobs.',
      );
    },
  },

  'retry-stuck-jobs': {
    usage: FILTER_USAGE,
    summary: 'Make stuck jobs due now. A running server then retries them',
    async run(args) {
      const filter = parseFilter(args);
      const jobCount = await withDatabase(db =>
        retryStuckJobs(db, new Date(), filter),
      );
      console.log(`Jobs queued for retry: ${jobCount}`);
    },
  },
};
