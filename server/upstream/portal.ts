import {z} from 'zod';
import {rowId} from '../../domain/endpoint';
import {statusChange} from '../../domain/matters/applicationSchemas';
import {answers} from '../../domain/matters/formSchema';
import {
  hasUniqueIds,
  matterDefinition,
  portalId,
} from '../../domain/matters/matterSchemas';
import {fen} from '../../domain/money';
import {instant} from '../../domain/time';
import {stopAtFirstInvalidElement} from '../../domain/validation';
import type {Partners} from '../settings/partners';
import {
  createPartnerClient,
  type Messages,
  type PartnerClient,
} from './messages';

const byApplicationId = z.object({applicationId: rowId});

/** Every status change so far. It is empty for an application that the portal does not know. */
const statusHistory = z.object({changes: z.array(statusChange)});

const applicant = z.object({
  name: z.string(),
  idNumber: z.string(),
  phone: z.string(),
});
export type Applicant = z.infer<typeof applicant>;

const catalogueFeed = z.object({
  /** A feed is ignored unless its revision is higher than the last one stored. */
  revision: z.int().min(1),
  matters: stopAtFirstInvalidElement(z.array(matterDefinition).min(1)).refine(
    hasUniqueIds,
  ),
});
export type CatalogueFeed = z.infer<typeof catalogueFeed>;

export const toPortal = {
  uploadFile: {
    type: 'file.upload',
    summary:
      'Store one JPEG for a later submission. Repeats of a fileId store it once',
    data: byApplicationId.extend({
      fileId: rowId,
      materialId: portalId,
      jpegBase64: z.string(),
    }),
    reply: z.object({}),
  },
  submitApplication: {
    type: 'application.submit',
    summary:
      'Submit or resubmit. Repeats of an applicationId and round count once',
    data: byApplicationId.extend({
      /** 1 for the first submission, then one more for each supplement. */
      round: z.int().min(1),
      /** The `sequence` of the supplement request that this answers, or 0. */
      answeredSequence: z.int().min(0),
      referenceNo: z.string(),
      matterId: portalId,
      applicant,
      formData: answers,
      fileIds: z.array(rowId),
      submittedAt: instant,
    }),
    reply: statusHistory,
  },
  withdrawApplication: {
    type: 'application.withdraw',
    summary:
      'Withdraw unless accepted or decided. An unknown applicationId is recorded as withdrawn',
    data: byApplicationId,
    reply: statusHistory,
  },
  queryApplication: {
    type: 'application.query',
    summary: 'List the status changes of an application',
    data: byApplicationId,
    reply: statusHistory,
  },
  reportFeePayment: {
    type: 'fee.paid',
    summary: 'The fee was paid. It may repeat',
    data: byApplicationId.extend({paymentId: rowId, amountFen: fen.positive()}),
    reply: z.object({}),
  },
} satisfies Messages;

export const fromPortal = {
  publishCatalogue: {
    type: 'catalogue.publish',
    summary: 'Replace the whole catalogue',
    data: catalogueFeed,
    reply: z.object({}),
  },
  reportStatusChange: {
    type: 'application.changed',
    summary: 'A status changed. It may repeat or arrive out of order',
    data: byApplicationId.extend({change: statusChange}),
    reply: z.object({}),
  },
} satisfies Messages;

export type Portal = PartnerClient<typeof toPortal>;

export const connectPortal = (partners: Partners): Portal =>
  createPartnerClient(partners.portal, toPortal);
