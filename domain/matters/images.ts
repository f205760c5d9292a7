import {createTooLargeError, createValidationError} from '../errors';

export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

/**
 * 4 megapixels is an A4 page at about 200 dpi. The budget is in pixels and not in edge length, so
 * that a long screenshot keeps a legible width.
 */
const COMPRESSION_STEPS = [
  {maxPixels: 4_000_000, quality: 82},
  {maxPixels: 4_000_000, quality: 65},
  {maxPixels: 2_000_000, quality: 55},
];

export interface JpegOptions {
  /** Length in pixels of the longer edge. It never exceeds the original's. */
  maxEdge: number;
  /** From 0 to 100. */
  quality: number;
}

export const createImageTooLargeError = () => createTooLargeError('2 MB');

export const createUnreadableImageError = () =>
  createValidationError({
    file: {
      en: 'That file isn’t a complete JPEG, PNG or WebP image. Please take the photo again.',
      zh: '该文件不是完整的 JPEG、PNG 或 WebP 图片，请重新拍摄。',
    },
  });

/** Calls `encodeJpeg` with decreasing quality, and returns the first result whose `size` in bytes fits. */
export const compressImage = async <Jpeg extends {size: number}>(
  {width, height}: {width: number; height: number},
  encodeJpeg: (options: JpegOptions) => Promise<Jpeg>,
): Promise<Jpeg> => {
  for (const {maxPixels, quality} of COMPRESSION_STEPS) {
    const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
    const maxEdge = Math.floor(Math.max(width, height) * scale);
    const jpeg = await encodeJpeg({maxEdge, quality});
    if (jpeg.size <= MAX_IMAGE_BYTES) {
      return jpeg;
    }
  }
  throw createImageTooLargeError();
};
