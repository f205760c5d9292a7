import type {RequestHandler} from 'express';
import multer from 'multer';
import {z} from 'zod';
import type {Endpoint} from '../../domain/endpoint';
import {requireFound} from '../../domain/errors';
import {
  serializeAttachments,
  type ApplicationRecord,
} from '../../domain/matters/applicationRecord';
import {
  byAttachmentId,
  matterEndpoints as endpoints,
} from '../../domain/matters/endpoints';
import {
  createImageTooLargeError,
  createUnreadableImageError,
  MAX_IMAGE_BYTES,
} from '../../domain/matters/images';
import {
  requireRemovableAttachment,
  resolveUploadMaterial,
} from '../../domain/matters/rules';
import {HOUR} from '../../domain/time';
import type {RequestContext} from '../http/api';
import type {RateLimit} from '../rateLimiter';
import type {Services} from '../services';
import {sanitizeImage} from './images';
import type {ApplicationRepository} from './repository';

const PURGE_BATCH_SIZE = 200;

const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'attachment uploads',
  max: 300,
  period: HOUR,
  reason: {
    en: 'You can upload 300 photos an hour. Please try again later.',
    zh: '每小时最多上传 300 张照片，请稍后再试。',
  },
};

const downloadEndpoint = {
  summary: 'The image behind an attachment’s `fileUrl`',
  method: 'get',
  path: '/applications/:id/attachments/:attachmentId',
  access: 'verified',
  input: byAttachmentId,
  output: z.unknown(),
  produces: 'image/jpeg',
} as const satisfies Endpoint;

const parseMultipart = multer({
  limits: {fileSize: MAX_IMAGE_BYTES, files: 1, fields: 4, fieldSize: 4096},
}).single(endpoints.uploadAttachment.filePart);

const parseUpload: RequestHandler = (req, res, next) =>
  parseMultipart(req, res, (error: unknown) => {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      next(createImageTooLargeError());
    } else {
      next(error || !req.file ? createUnreadableImageError() : undefined);
    }
  });

export const mountAttachments = (
  {api, db, clock, jobs, vault, rateLimiter}: Services,
  repository: ApplicationRepository,
) => {
  /** `requestId` becomes the attachment's id, so a retry returns the attachment that was stored first. */
  const uploadAttachment = async (
    {id, materialName}: {id: string; materialName: string},
    {resident, language, requestId, req}: RequestContext,
  ) => {
    const key = {id, user_id: resident.id};
    const findAttachment = (record: ApplicationRecord) =>
      serializeAttachments(record, language).find(
        attachment => attachment.id === requestId,
      );

    await rateLimiter.consume(UPLOAD_RATE_LIMIT, resident.id);
    requireFound(await db('applications').where(key).first('id'));
    const {image, thumbnail} = await sanitizeImage(
      requireFound(req.file).buffer,
    );

    return db.transaction(async trx => {
      const record = await repository.lockRecord(trx, key);
      if (!findAttachment(record)) {
        await trx('attachments').insert({
          id: requestId,
          application_id: id,
          material_id: resolveUploadMaterial(record, materialName).id,
          size_bytes: image.length,
          image_encrypted: vault.encrypt(image),
          thumbnail_encrypted: vault.encrypt(thumbnail),
        });
      }
      return requireFound(findAttachment(await repository.getRecord(trx, key)));
    });
  };

  const readImage = async (
    {id, attachmentId}: z.output<typeof byAttachmentId>,
    {resident}: RequestContext,
    column: 'image_encrypted' | 'thumbnail_encrypted',
  ) => {
    const [encrypted]: Buffer[] = await db('attachments')
      .join('applications', 'applications.id', 'application_id')
      .where({
        'attachments.id': attachmentId,
        application_id: id,
        user_id: resident.id,
      })
      .pluck(column);
    return vault.decryptBytes(requireFound(encrypted));
  };

  api.addRoute(endpoints.uploadAttachment, uploadAttachment, {
    bodyParser: parseUpload,
    handlesIdempotency: true,
  });

  api.addRoute(downloadEndpoint, (request, context) =>
    readImage(request, context, 'image_encrypted'),
  );

  api.addRoute(endpoints.getAttachmentPreview, async (request, context) => {
    const column =
      request.size === 'full' ? 'image_encrypted' : 'thumbnail_encrypted';
    const image = await readImage(request, context, column);
    return {uri: `data:image/jpeg;base64,${image.toString('base64')}`};
  });

  api.addRoute(endpoints.deleteAttachment, ({id, attachmentId}, {resident}) =>
    db.transaction(async trx => {
      requireRemovableAttachment(
        await repository.lockRecord(trx, {id, user_id: resident.id}),
        attachmentId,
      );
      await trx('attachments').where({id: attachmentId}).delete();
    }),
  );

  jobs.definePeriodic(HOUR, 'purge_attachments', async () => {
    let deletedCount: number;
    do {
      const expiredIds = db('attachments')
        .where('expires_at', '<=', clock.now())
        .limit(PURGE_BATCH_SIZE)
        .select('id');
      deletedCount = await db('attachments').whereIn('id', expiredIds).delete();
    } while (deletedCount === PURGE_BATCH_SIZE);
  });
};
