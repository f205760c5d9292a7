import sharp from 'sharp';
import {MAX_IMAGE_BYTES} from '../../../domain/matters/images';
import {DAY} from '../../../domain/time';
import {
  createApplicant,
  createDocumentPhoto,
  FREE_MATTER_ID,
} from '../../support/applications';
import {setUpServer} from '../../support/backends';
import {waitUntil} from '../../support/waitUntil';

const stack = setUpServer();
let applicant;
let matters;
let draftId;

beforeEach(async () => {
  applicant = await createApplicant(stack);
  matters = applicant.matters;
  draftId = (await matters.createDraft({matterId: FREE_MATTER_ID})).id;
});

const uploadPhoto = (bytes?, options?) =>
  applicant.uploadPhoto(draftId, 'ID card', bytes, options);

const fetchFile = ({fileUrl}, token = applicant.token) =>
  fetch(fileUrl, {headers: {authorization: `Bearer ${token}`}});

const downloadImage = async attachment =>
  Buffer.from(await (await fetchFile(attachment)).arrayBuffer());

const countAttachments = async id =>
  (await stack.db('attachments').where({application_id: id}).pluck('id'))
    .length;

const getErrorCodes = async requests =>
  (await Promise.allSettled(requests)).flatMap(
    ({reason}) => reason?.reply.code ?? [],
  );

describe('uploads', () => {
  test.each(['jpeg', 'png', 'webp'])(
    'a %s is stored as a JPEG',
    async format => {
      const attachment = await uploadPhoto(
        await sharp(await createDocumentPhoto())
          .toFormat(format)
          .toBuffer(),
      );
      expect(
        await sharp(await downloadImage(attachment)).metadata(),
      ).toMatchObject({format: 'jpeg', width: 600, size: attachment.sizeBytes});
    },
  );

  test('location metadata is stripped', async () => {
    const photo = await sharp(await createDocumentPhoto())
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '30/1 15/1 0/1'}})
      .toBuffer();
    const image = await downloadImage(await uploadPhoto(photo));
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  test('EXIF orientation is applied to the pixels', async () => {
    const photo = await sharp(await createDocumentPhoto(600, 800))
      .withMetadata({orientation: 6})
      .toBuffer();
    const image = await downloadImage(await uploadPhoto(photo));
    expect(await sharp(image).metadata()).toMatchObject({
      width: 800,
      height: 600,
    });
  });

  test('a file of exactly 2 MiB is accepted', async () => {
    await uploadPhoto(
      Buffer.concat([await createDocumentPhoto()], MAX_IMAGE_BYTES),
    );
    expect(await countAttachments(draftId)).toBe(1);
  });

  test.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['a PDF', () => Buffer.from('%PDF-1.7')],
    [
      'an SVG',
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    [
      'a truncated JPEG',
      async () => (await createDocumentPhoto()).subarray(0, -2000),
    ],
    [
      'a truncated PNG',
      async () =>
        (
          await sharp(await createDocumentPhoto())
            .png()
            .toBuffer()
        ).subarray(0, -2000),
    ],
  ])(
    '%s is rejected and the draft keeps its other photos',
    async (_, createFile) => {
      await uploadPhoto();
      await expect(uploadPhoto(await createFile())).rejects.toMatchObject({
        status: 400,
        reply: {reason: expect.stringContaining('isn’t a complete')},
      });
      expect(await countAttachments(draftId)).toBe(1);
    },
  );

  test('an image over 50 megapixels is rejected', async () => {
    const photo = await createDocumentPhoto();
    const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(8000, frameHeaderOffset + 5);
    photo.writeUInt16BE(8000, frameHeaderOffset + 7);
    await expect(uploadPhoto(photo)).rejects.toThrow('50 megapixels');
  });

  test('a request with no file is rejected', async () => {
    await expect(
      matters.uploadAttachment({id: draftId, materialName: 'ID card'}),
    ).rejects.toMatchObject({status: 400});
  });

  test('a material’s Chinese name is accepted in an English request', async () => {
    expect(await applicant.uploadPhoto(draftId, '身份证')).toMatchObject({
      materialName: 'ID card',
    });
  });

  test('an unknown material is rejected', async () => {
    await expect(applicant.uploadPhoto(draftId, 'Diploma')).rejects.toThrow(
      'doesn’t ask for that material',
    );
  });

  test('concurrent retries with one Idempotency-Key store one attachment', async () => {
    await Promise.all(
      [1, 2, 3].map(() => uploadPhoto(undefined, {idempotencyKey: 'photo'})),
    );
    expect(await countAttachments(draftId)).toBe(1);
  });
});

describe('limits', () => {
  test('concurrent uploads stop at 30 images', async () => {
    expect(
      await getErrorCodes(Array.from({length: 31}, () => uploadPhoto())),
    ).toEqual(['attachment_limit']);
  });

  test('concurrent creations stop at 50 drafts', async () => {
    const requests = Array.from({length: 50}, () =>
      matters.createDraft({matterId: FREE_MATTER_ID}),
    );
    expect(await getErrorCodes(requests)).toEqual(['draft_limit']);
  });
});

describe('access', () => {
  test('another resident gets 404 from every call on an application', async () => {
    const id = draftId;
    const attachmentId = (await uploadPhoto()).id;
    const other = await createApplicant(stack);
    const otherDraft = await other.matters.createDraft({
      matterId: FREE_MATTER_ID,
    });
    const requests = [
      other.matters.getApplication({id}),
      other.matters.createDraft({id, matterId: FREE_MATTER_ID, formData: {}}),
      other.matters.updateDraft({id, formData: {}}),
      other.matters.deleteDraft({id}),
      other.matters.copyApplication({id}),
      other.matters.submitApplication({id}),
      other.matters.supplementApplication({id}),
      other.matters.withdrawApplication({id}),
      other.uploadPhoto(id, 'ID card'),
      other.matters.getAttachmentPreview({id, attachmentId, size: 'full'}),
      other.matters.getAttachmentPreview({
        id: otherDraft.id,
        attachmentId,
        size: 'full',
      }),
      other.matters.deleteAttachment({id: otherDraft.id, attachmentId}),
      other.matters.reuseMaterial({
        id: otherDraft.id,
        materialId: 'id-card',
        sourceApplicationId: id,
      }),
      other.api.payments.createPayment({purpose: 'matter_fee', refId: id}),
    ];
    expect(await getErrorCodes(requests)).toEqual(
      requests.map(() => 'not_found'),
    );
  });

  test('fileUrl requires a session', async () => {
    expect((await fetchFile(await uploadPhoto(), 'unknown')).status).toBe(401);
  });
});

describe('personal data', () => {
  test('no ID number is readable in the database or the log', async () => {
    const comments = `请核对 ${applicant.idNumber}`;
    const id = await applicant.createApplication(
      'rejected',
      'old-age-allowance',
      {comments},
    );
    const {formData} = await matters.getApplication({id});

    const row = await stack.db('applications').where({id}).first();
    const storedText = [...Object.values(row), ...stack.logLines].join();

    expect(storedText).not.toContain(applicant.idNumber);
    expect(storedText).not.toContain(formData.relativeIdNumber);
  });

  test('an image is stored encrypted', async () => {
    const attachment = await uploadPhoto();
    const image = await downloadImage(attachment);
    const row = await stack
      .db('attachments')
      .where({id: attachment.id})
      .first();
    expect(row.image_encrypted.includes(image.subarray(0, 16))).toBe(false);
  });

  test('the export has answers under their labels', async () => {
    await applicant.createApplication();
    const exportedText = JSON.stringify(
      await applicant.api.privacy.exportData({}),
    );
    expect(exportedText).toContain('"label":"District","value":"Lakeside"');
  });

  test('an open application blocks account deletion', async () => {
    await applicant.createApplication();
    await expect(applicant.api.privacy.deleteAccount({})).rejects.toMatchObject(
      {status: 409},
    );
  });

  test('account deletion erases an ended application’s files', async () => {
    const id = await applicant.createApplication('approved');
    await applicant.api.privacy.deleteAccount({});
    expect(await countAttachments(id)).toBe(0);
  });

  test('deleting a draft deletes its files', async () => {
    await uploadPhoto();
    await matters.deleteDraft({id: draftId});
    expect(await countAttachments(draftId)).toBe(0);
  });

  test('files are purged a year after their application ends, and no earlier', async () => {
    const expiredId = await applicant.createApplication('approved');
    const recentId = await applicant.createApplication('accepted');
    await stack.advanceClock(2 * DAY);
    await applicant.decide(recentId, 'approved');

    await stack.advanceClock(364 * DAY);

    await waitUntil(async () =>
      expect(await countAttachments(expiredId)).toBe(0),
    );
    expect(await countAttachments(recentId)).toBe(2);
  });
});
