import {z} from 'zod';
import {rowId} from '../endpoint';
import {catalogueText} from '../language';
import {fen} from '../money';
import {instant, localDate} from '../time';
import {answers} from './formSchema';
import {material, matter, matterCategory, portalId} from './matterSchemas';

export const applicationStatus = z.enum([
  'draft',
  'submitted',
  'accepted',
  'supplement_requested',
  'approved',
  'rejected',
  'withdrawn',
]);
export type ApplicationStatus = z.infer<typeof applicationStatus>;

/** One status change at the portal. */
export const statusChange = z.object({
  /** Increases with each change of one application, so duplicates and late arrivals are detectable. */
  sequence: z.int().min(1),
  status: applicationStatus.exclude(['draft', 'submitted']),
  at: instant,
  comments: catalogueText.optional(),
  /** Present on every change from acceptance onwards. */
  dueDate: localDate.optional(),
  /** For a supplement request. It may name materials that the matter does not list. */
  requestedMaterials: z
    .array(z.object({id: portalId, name: catalogueText}))
    .max(20)
    .optional(),
  /** For an approval: what was granted and how to collect it. */
  result: z
    .object({title: catalogueText, collection: catalogueText})
    .optional(),
});
export type StatusChange = z.infer<typeof statusChange>;

export const attachment = z.object({
  id: rowId,
  materialId: portalId,
  materialName: z.string(),
  /** Requires the owner's bearer token. */
  fileUrl: z.string(),
  sizeBytes: z.int(),
  /** False until a submission or supplement includes it. */
  submitted: z.boolean(),
});
export type Attachment = z.infer<typeof attachment>;

const timelineEntry = z.object({
  status: applicationStatus,
  at: instant,
  comments: z.string().optional(),
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

const feeStatus = z.enum([
  'not_due',
  'unpaid',
  'paid',
  'refund_pending',
  'refunded',
]);
export type FeeStatus = z.infer<typeof feeStatus>;

export const application = z.object({
  id: rowId,
  userId: rowId,
  matterId: portalId,
  matterName: z.string(),
  department: z.string(),
  category: matterCategory,
  /** The number that a resident quotes to the office. A draft has none. */
  referenceNo: z.string().optional(),
  formData: answers,
  attachments: z.array(attachment),
  status: applicationStatus,
  comments: z.string().optional(),
  dueDate: localDate.optional(),
  feeFen: fen,
  feeStatus,
  paymentId: rowId.optional(),
  submittedAt: instant.optional(),
  updatedAt: instant,
});
export type Application = z.infer<typeof application>;

export const applicationDetail = application.extend({
  /** For a draft, the current version. Otherwise the version that was submitted. */
  matter,
  /** Oldest first. */
  timeline: z.array(timelineEntry),
  /** The matter's materials and any that the office added, requested ones first. */
  materials: z.array(material.extend({requested: z.boolean()})),
  canWithdraw: z.boolean(),
  result: z.object({title: z.string(), collection: z.string()}).optional(),
});
export type ApplicationDetail = z.infer<typeof applicationDetail>;

const reusableMaterial = z.object({
  materialId: portalId,
  sourceApplicationId: rowId,
  matterName: z.string(),
  submittedAt: instant,
  photoCount: z.int(),
});
export type ReusableMaterial = z.infer<typeof reusableMaterial>;

export const reusableInput = z.object({
  formData: answers,
  materials: z.array(reusableMaterial),
});
export type ReusableInput = z.infer<typeof reusableInput>;
