import {z} from 'zod';
import {
  byId,
  createListSchema,
  noContent,
  pageRequest,
  rowId,
  type EndpointGroup,
} from '../endpoint';
import {searchQuery} from '../home/endpoints';
import {createTextSchema} from '../validation';
import {
  application,
  applicationDetail,
  applicationStatus,
  attachment,
  reusableInput,
} from './applicationSchemas';
import {answers} from './formSchema';
import {matter, portalId} from './matterSchemas';

const byMatterId = z.object({id: portalId});
export const byAttachmentId = byId.extend({attachmentId: rowId});

const catalogueRequest = pageRequest.extend({
  q: searchQuery,
  departmentId: portalId.optional(),
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
});
export type CatalogueRequest = z.output<typeof catalogueRequest>;

const cataloguePage = createListSchema(matter).extend({
  departments: z.array(z.object({id: portalId, name: z.string()})),
});
export type CataloguePage = z.infer<typeof cataloguePage>;

const draftRequest = z.object({
  /** A client-generated id. A repeat with the same id updates that draft instead of creating another. */
  id: rowId.optional(),
  matterId: portalId,
  formData: answers.optional(),
});

const reuseRequest = byId.extend({
  materialId: portalId,
  sourceApplicationId: rowId,
});

export const matterEndpoints = {
  listMatters: {
    summary:
      'The catalogue by department, or the best matches for Chinese, English, pinyin or initials',
    method: 'get',
    path: '/matters',
    access: 'guest',
    input: catalogueRequest,
    output: cataloguePage,
  },
  getMatter: {
    summary: 'One matter with its form and materials',
    method: 'get',
    path: '/matters/:id',
    access: 'guest',
    input: byMatterId,
    output: matter,
  },
  getReusableInput: {
    summary:
      'Answers and materials from earlier applications that fit a matter',
    method: 'get',
    path: '/matters/:id/reusable-input',
    access: 'verified',
    input: byMatterId,
    output: reusableInput,
  },
  createDraft: {
    summary: 'Create a draft. Its answers are not validated until submission',
    method: 'post',
    path: '/applications',
    access: 'verified',
    input: draftRequest,
    output: applicationDetail,
    status: 201,
  },
  listApplications: {
    summary: 'The resident’s applications, newest first',
    method: 'get',
    path: '/applications',
    access: 'verified',
    input: pageRequest.extend({
      status: applicationStatus.optional(),
      /** `resident` selects drafts, supplement requests and unpaid fees. */
      awaiting: z.literal('resident').optional(),
    }),
    output: createListSchema(application),
  },
  getApplication: {
    summary: 'One application with its timeline',
    method: 'get',
    path: '/applications/:id',
    access: 'verified',
    input: byId,
    output: applicationDetail,
  },
  updateDraft: {
    summary: 'Replace a draft’s answers',
    method: 'put',
    path: '/applications/:id',
    access: 'verified',
    input: byId.extend({formData: answers}),
    output: applicationDetail,
  },
  deleteDraft: {
    summary: 'Delete a draft and its files',
    method: 'delete',
    path: '/applications/:id',
    access: 'verified',
    input: byId,
    ...noContent,
  },
  copyApplication: {
    summary: 'Create a draft from a rejected or withdrawn application',
    method: 'post',
    path: '/applications/:id/copy',
    access: 'verified',
    input: byId,
    output: applicationDetail,
    status: 201,
  },
  uploadAttachment: {
    summary: 'Add a JPEG, PNG or WebP image of at most 2 MiB to a material',
    method: 'post',
    path: '/applications/:id/attachments',
    access: 'verified',
    input: byId.extend({materialName: createTextSchema(500)}),
    filePart: 'file',
    output: attachment,
    status: 201,
  },
  getAttachmentPreview: {
    summary:
      'An attachment as a data URI, which a phone does not cache on disk',
    method: 'get',
    path: '/applications/:id/attachments/:attachmentId/preview',
    access: 'verified',
    input: byAttachmentId.extend({size: z.enum(['thumbnail', 'full'])}),
    output: z.object({uri: z.string()}),
  },
  deleteAttachment: {
    summary: 'Remove an image',
    method: 'delete',
    path: '/applications/:id/attachments/:attachmentId',
    access: 'verified',
    input: byAttachmentId,
    ...noContent,
  },
  reuseMaterial: {
    summary:
      'Copy a material’s images from an earlier application into a draft',
    method: 'post',
    path: '/applications/:id/reused-materials',
    access: 'verified',
    input: reuseRequest,
    output: applicationDetail,
  },
  submitApplication: {
    summary: 'Submit a draft. The answer is 409 if its status has changed',
    method: 'post',
    path: '/applications/:id/submit',
    access: 'verified',
    input: byId,
    output: applicationDetail,
  },
  supplementApplication: {
    summary: 'Resubmit after a supplement request, with the images added since',
    method: 'post',
    path: '/applications/:id/supplement',
    access: 'verified',
    input: byId,
    output: applicationDetail,
  },
  withdrawApplication: {
    summary: 'Withdraw an application that the office has not accepted',
    method: 'post',
    path: '/applications/:id/withdraw',
    access: 'verified',
    input: byId,
    output: applicationDetail,
  },
} as const satisfies EndpointGroup;
