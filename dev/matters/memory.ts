import {requireFound} from '../../domain/errors';
import {
  getFeeStatus,
  getReferenceNumber,
  serializeApplication,
  serializeApplicationDetail,
  serializeAttachments,
  type ApplicationRecord,
} from '../../domain/matters/applicationRecord';
import {createCatalogue} from '../../domain/matters/catalogue';
import type {matterEndpoints} from '../../domain/matters/endpoints';
import type {Answers} from '../../domain/matters/formSchema';
import {
  createImageTooLargeError,
  createUnreadableImageError,
  MAX_IMAGE_BYTES,
} from '../../domain/matters/images';
import {localizeMatter} from '../../domain/matters/localization';
import {
  findReusableInput,
  selectListedAttachments,
  selectReusedAttachments,
} from '../../domain/matters/reuse';
import {
  getFeeQuote,
  requireRemovableAttachment,
  requireStatus,
  requireWithdrawable,
  resolveUploadMaterial,
  validateSubmission,
  validateSupplement,
} from '../../domain/matters/rules';
import {
  appendSubmission,
  EDITABLE_STATUSES,
  getLatestSequence,
  getStatus,
  getSubmissions,
} from '../../domain/matters/timeline';
import {toRegionalDate} from '../../domain/time';
import type {RequestOptions} from '../../src/network/api';
import type {Handlers, Memory, MemoryRequestContext} from '../memory/memory';
import type {MemoryPayments} from '../payments/memory';
import {portalBackOffice} from './backOffice';
import {createApplicationStore} from './memoryStore';
import {createOffice} from './office';
import {SAMPLE_MATTERS} from './samples';

const catalogue = createCatalogue(SAMPLE_MATTERS);

const isAwaitingResident = (record: ApplicationRecord) =>
  EDITABLE_STATUSES.includes(getStatus(record.timeline)) ||
  getFeeStatus(record) === 'unpaid';

/** Keeps a reference to `file` without decoding it. The size of a `LocalFile` is unknown. */
const referenceFile = (file: RequestOptions['file']) => {
  if (!file?.type.startsWith('image/')) {
    throw createUnreadableImageError();
  }
  if ('uri' in file) {
    return {fileUrl: file.uri, sizeBytes: 0};
  }
  if (file.size > MAX_IMAGE_BYTES) {
    throw createImageTooLargeError();
  }
  return {fileUrl: URL.createObjectURL(file), sizeBytes: file.size};
};

export const createMemoryMatters = (
  memory: Memory,
  payments: MemoryPayments,
): Handlers<typeof matterEndpoints> => {
  const store = createApplicationStore(memory, payments);
  const office = createOffice(memory);

  /** A handler that applies `mutate` to the caller's application and replies with the result. */
  const createMutationHandler =
    <Input extends {id: string}>(
      mutate: (
        record: ApplicationRecord,
        input: Input,
        context: MemoryRequestContext,
      ) => unknown,
    ) =>
    async (input: Input, context: MemoryRequestContext) => {
      const record = store.getRecord(input.id, context.user);
      await mutate(record, input, context);
      return serializeApplicationDetail(record, context.language);
    };

  const updateDraft = createMutationHandler<{id: string; formData?: Answers}>(
    (record, {formData}) => {
      requireStatus(record, 'draft');
      record.answers = formData ?? record.answers;
      record.updatedAt = memory.clock.now();
    },
  );

  const submitRecord = (record: ApplicationRecord, shouldReject: boolean) => {
    record.attachments.forEach(attachment => (attachment.submitted = true));
    store.saveTimeline(
      record,
      appendSubmission(record.timeline, memory.clock.now()),
    );
    const {changes} = office.receiveSubmission(
      {
        applicationId: record.id,
        matterId: record.matter.id,
        referenceNo: getReferenceNumber(record),
        round: getSubmissions(record.timeline).length,
        answeredSequence: getLatestSequence(record.timeline),
      },
      shouldReject,
    );
    store.applyStatusChanges(record, changes);
  };

  memory.search.addSource('guest', async (query, language) =>
    catalogue.findSearchHits(query, language),
  );

  memory.addRoute(portalBackOffice.decideCase, decision => {
    const {status, changes} = office.decideCase(decision);
    store.applyStatusChanges(
      requireFound(store.records.get(decision.applicationId)),
      changes,
    );
    return {status};
  });

  payments.registerPayable('matter_fee', ({refId}, user) => {
    const record = store.getRecord(refId, user);
    return {
      ...getFeeQuote(record),
      onPaid(paymentId) {
        Object.assign(record, {paymentId, paymentState: 'paid'});
      },
    };
  });

  return {
    listMatters: (request, {language}) => catalogue.getPage(request, language),

    getMatter: ({id}, {language}) =>
      localizeMatter(catalogue.getMatter(id), language),

    getReusableInput: ({id}, {user, language}) =>
      findReusableInput(
        catalogue.getMatter(id),
        store.listRecords(user).filter(({timeline}) => timeline.length > 0),
        language,
      ),

    listApplications: ({status, awaiting}, {user, language}) => ({
      items: store
        .listRecords(user)
        .filter(record => !status || getStatus(record.timeline) === status)
        .filter(record => !awaiting || isAwaitingResident(record))
        .map(record => serializeApplication(record, language)),
    }),

    getApplication: ({id}, {user, language}) =>
      serializeApplicationDetail(store.getRecord(id, user), language),

    createDraft({id = memory.generateId(), matterId, formData}, context) {
      if (!store.records.has(id)) {
        store.insertDraft(id, context.user, catalogue.getMatter(matterId));
      }
      return updateDraft({id, formData}, context);
    },

    updateDraft,

    deleteDraft({id}, {user}) {
      requireStatus(store.getRecord(id, user), 'draft');
      store.records.delete(id);
    },

    copyApplication({id}, {user, language}) {
      const source = store.getRecord(id, user);
      requireStatus(source, 'rejected', 'withdrawn');
      const draft = store.insertDraft(memory.generateId(), user, source.matter);
      draft.answers = source.answers;
      store.addAttachments(
        draft,
        selectListedAttachments(source, draft.matter),
      );
      return serializeApplicationDetail(draft, language);
    },

    uploadAttachment({id, materialName}, {user, language, file}) {
      const record = store.getRecord(id, user);
      const materialId = resolveUploadMaterial(record, materialName).id;
      store.addAttachments(record, [{materialId, ...referenceFile(file)}]);
      return requireFound(serializeAttachments(record, language).at(-1));
    },

    getAttachmentPreview({id, attachmentId}, {user}) {
      const {attachments} = store.getRecord(id, user);
      return {
        uri: requireFound(
          attachments.find(attachment => attachment.id === attachmentId),
        ).fileUrl,
      };
    },

    deleteAttachment({id, attachmentId}, {user}) {
      const record = store.getRecord(id, user);
      requireRemovableAttachment(record, attachmentId);
      record.attachments = record.attachments.filter(
        attachment => attachment.id !== attachmentId,
      );
    },

    reuseMaterial: createMutationHandler(
      (record, {materialId, sourceApplicationId}, {user}) => {
        const source = store.getRecord(sourceApplicationId, user);
        store.addAttachments(
          record,
          selectReusedAttachments(record, source, materialId),
        );
      },
    ),

    // There is no job queue here, so a portal outage fails the request instead of delaying delivery.
    submitApplication: createMutationHandler(async record => {
      const {shouldReject} = await memory.applyFault('portal');
      record.answers = validateSubmission(
        record,
        toRegionalDate(memory.clock.now()),
      );
      submitRecord(record, shouldReject);
    }),

    supplementApplication: createMutationHandler(async record => {
      const {shouldReject} = await memory.applyFault('portal');
      validateSupplement(record);
      submitRecord(record, shouldReject);
    }),

    withdrawApplication: createMutationHandler(async record => {
      requireWithdrawable(record);
      const {shouldReject} = await memory.applyFault('portal');
      const {status, changes} = office.withdrawCase(record.id, shouldReject);
      store.applyStatusChanges(record, changes);
      if (status !== 'withdrawn') {
        requireWithdrawable(record);
      }
    }),
  };
};
