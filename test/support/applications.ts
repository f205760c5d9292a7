import sharp from 'sharp';
import {portalBackOffice} from '../../dev/matters/backOffice';

/** Free, with the materials `id-card` and `proof-of-address`. */
export const FREE_MATTER_ID = 'residence-permit';
export const PAID_MATTER_ID = 'id-card-replacement';
export const PAID_MATTER_FEE_FEN = 4000;

/** A JPEG that resembles a printed page. */
export const createDocumentPhoto = (width = 600, height = 800) => {
  const createRectangle = (widthFraction, heightFraction, background) => ({
    create: {
      width: Math.round(width * widthFraction),
      height: Math.round(height * heightFraction),
      channels: 3,
      background,
    },
  });
  const textLines = [0.4, 0.8, 0.8, 0.6, 0.8, 0.7, 0.3].map(
    (lineWidth, index) => ({
      input: createRectangle(lineWidth, 0.03, index === 0 ? '#A33' : '#778'),
      left: Math.round(width * 0.1),
      top: Math.round(height * (0.2 + index * 0.09)),
    }),
  );
  return sharp(createRectangle(1, 1, '#F1EBDD'))
    .composite(textLines)
    .jpeg()
    .toBuffer();
};

const defaultPhoto = createDocumentPhoto(300, 400);

/** Creates a verified resident, with methods that move their applications through each status. */
export const createApplicant = async (driver, person?) => {
  const resident = await driver.createResident(person);
  const {matters} = resident.api;

  const uploadPhoto = async (id, materialName, bytes?, options?) =>
    matters.uploadAttachment(
      {id, materialName},
      {
        file: new Blob([bytes ?? (await defaultPhoto)], {type: 'image/jpeg'}),
        ...options,
      },
    );

  const decide = (applicationId, status, details?) =>
    driver.callBackOffice(portalBackOffice.decideCase, {
      applicationId,
      status,
      ...details,
    });

  const createCompleteDraft = async (
    matterId = FREE_MATTER_ID,
    answers = {},
  ) => {
    const sampleAnswers = await driver.callBackOffice(
      portalBackOffice.getSampleAnswers,
      {matterId},
    );
    const {id, matter} = await matters.createDraft({
      matterId,
      formData: {...sampleAnswers, ...answers},
    });
    for (const materialName of matter.materials) {
      await uploadPhoto(id, materialName);
    }
    return id;
  };

  return {
    ...resident,
    matters,
    uploadPhoto,
    decide,
    createCompleteDraft,

    /** Returns the id of a new application in `status`. */
    async createApplication(status = 'submitted', matterId?, decision?) {
      const id = await createCompleteDraft(matterId);
      if (status !== 'draft') {
        await matters.submitApplication({id});
      }
      if (status === 'withdrawn') {
        await matters.withdrawApplication({id});
      } else if (status !== 'draft' && status !== 'submitted') {
        await decide(id, status, decision);
      }
      return id;
    },

    getStatus: async id => (await matters.getApplication({id})).status,

    getTimelineStatuses: async id =>
      (await matters.getApplication({id})).timeline.map(({status}) => status),

    async getPortalCase(id) {
      const {items} = await driver.callBackOffice(
        portalBackOffice.listCases,
        {},
      );
      return items.find(({applicationId}) => applicationId === id);
    },
  };
};

/** Answers the browser preview's file chooser for one material, and returns before the upload ends. */
export const choosePhoto = async ({app, page}, material, buffer?) => {
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapControl(app.t('matters.photos.libraryFor', {material}));
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await defaultPhoto),
  });
};
