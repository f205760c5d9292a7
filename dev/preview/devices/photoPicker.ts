import {requireFound} from '../../../domain/errors';
import {compressImage} from '../../../domain/matters/images';
import {
  storePhotos,
  type PhotoPicker,
  type PhotoSource,
} from '../../../src/shared/services/photoPicker';

/** Cache Storage survives a reload, as a phone's files survive a restart. */
const CACHE_NAME = 'draft-photos';

const chooseFiles = (source: PhotoSource) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = source === 'library';
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });

const storePhoto = async (file: File) => {
  const bitmap = await createImageBitmap(file);
  const jpeg = await compressImage(bitmap, ({maxEdge, quality}) => {
    const scale = maxEdge / Math.max(bitmap.width, bitmap.height);
    const canvas = new OffscreenCanvas(
      bitmap.width * scale,
      bitmap.height * scale,
    );
    const context = requireFound(canvas.getContext('2d'));
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return canvas.convertToBlob({type: 'image/jpeg', quality: quality / 100});
  });
  const photoId = crypto.randomUUID();
  await (await caches.open(CACHE_NAME)).put(photoId, new Response(jpeg));
  return photoId;
};

export const photoPicker: PhotoPicker = {
  pickPhotos: async (source, maxCount) =>
    storePhotos((await chooseFiles(source)).slice(0, maxCount), storePhoto),

  async loadPhoto(photoId) {
    const file = await requireFound(await caches.match(photoId)).blob();
    return {uri: URL.createObjectURL(file), file};
  },

  async deletePhoto(photoId) {
    await (await caches.open(CACHE_NAME)).delete(photoId);
  },

  async deleteAllPhotos() {
    await caches.delete(CACHE_NAME);
  },
};
