/** Each pick yields one photo. `storedPhotoIds` holds the photos that are on the phone. */
export const createFakePhotoPicker = () => {
  const storedPhotoIds = new Set();
  let pickCount = 0;

  return {
    storedPhotoIds,

    async pickPhotos() {
      const photoId = `photo-${++pickCount}.jpg`;
      storedPhotoIds.add(photoId);
      return {photoIds: [photoId]};
    },

    async loadPhoto(photoId) {
      if (!storedPhotoIds.has(photoId)) {
        throw new Error(`No stored photo has photoId ${photoId}`);
      }
      const uri = `file:///photos/${photoId}`;
      return {uri, file: {uri, name: photoId, type: 'image/jpeg'}};
    },

    deletePhoto: async photoId => storedPhotoIds.delete(photoId),
    deleteAllPhotos: async () => storedPhotoIds.clear(),
  };
};
