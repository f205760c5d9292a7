import sharp from 'sharp';
import {AppError} from '../../domain/errors';
import {
  compressImage,
  createUnreadableImageError,
  MAX_IMAGE_PIXELS,
} from '../../domain/matters/images';

const THUMBNAIL_EDGE = 240;

// Uploads are untrusted, so libvips may parse only these three formats.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});

const createTooManyPixelsError = () =>
  new AppError(413, 'too_large', {
    en: `That photo is too large. The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
    zh: `照片过大，上限为 ${MAX_IMAGE_PIXELS / 1e4} 万像素。`,
  });

const encodeImage = async (upload: Buffer) => {
  const {width, height} = await sharp(upload, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw createTooManyPixelsError();
  }
  return compressImage({width, height}, async ({maxEdge, quality}) => {
    // Some phone cameras write JPEGs that decode fully but with a warning.
    const data = await sharp(upload, {failOn: 'error', autoOrient: true})
      .resize(maxEdge, maxEdge, {fit: 'inside'})
      .flatten({background: 'white'})
      .jpeg({quality})
      .toBuffer();
    return {data, size: data.length};
  });
};

/** Decodes `upload` in full and re-encodes it as an upright JPEG with no metadata, and so no location. */
export const sanitizeImage = async (upload: Buffer) => {
  const {data: image} = await encodeImage(upload).catch((error: unknown) => {
    throw error instanceof AppError ? error : createUnreadableImageError();
  });
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE)
    .jpeg({quality: 70})
    .toBuffer();
  return {image, thumbnail};
};
