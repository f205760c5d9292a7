import {z} from 'zod';
import type {Page} from '../../domain/endpoint';
import {
  statusChange,
  type ApplicationStatus,
} from '../../domain/matters/applicationSchemas';
import type {Answers} from '../../domain/matters/formSchema';
import {defineBackOfficeEndpoint} from '../backOffice/endpoint';

/** An application as the office sees it. The fake keeps no answers, images or ID numbers. */
export interface CaseSummary {
  applicationId: string;
  matterId?: string;
  referenceNo?: string;
  status: ApplicationStatus;
  round: number;
  fileIds: string[];
  paidFen: number;
}

export const decisionStatus = statusChange.shape.status.exclude(['withdrawn']);

export const portalBackOffice = {
  getSampleAnswers: defineBackOfficeEndpoint<Answers>(
    'get',
    '/sample-answers/:matterId',
  )({matterId: z.string()}),
  listCases: defineBackOfficeEndpoint<Page<CaseSummary>>('get', '/cases')({}),
  /** Replies with the status afterwards, which is unchanged if the case had already ended. */
  decideCase: defineBackOfficeEndpoint<{status: ApplicationStatus}>(
    'post',
    '/decisions',
  )({
    applicationId: z.string(),
    status: decisionStatus,
    comments: z.string().optional(),
    /** The materials that a supplement request names. */
    materialIds: z.array(z.string()).default([]),
    /** How many times the webhook is sent. 0 simulates a lost one. */
    notices: z.int().min(0).max(100).default(1),
  }),
};

export type Decision = z.output<typeof portalBackOffice.decideCase.input>;
