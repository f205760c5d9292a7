import type {LocalFile} from '../../network/api';

export type PhotoSource = 'camera' | 'library';

export interface PickResult {
  /** Empty if the user cancelled. */
  photoIds: string[];
  /** With `unreadable`, `photoIds` still holds the photos that could be read. */
  failure?: 'camera_denied' | 'unavailable' | 'unreadable';
}

/** Picks photos and stores them, compressed and without metadata, across restarts of the app. */
export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult>;
  /** Resolves to a URI for `<Image>` and the file for an upload. */
  loadPhoto(photoId: string): Promise<{uri: string; file: LocalFile | Blob}>;
  deletePhoto(photoId: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

/** Calls `storePhoto` sequentially, since decoding several photos at once can exhaust a phone's memory. */
export const storePhotos = async <Original>(
  originals: Original[],
  storePhoto: (original: Original) => Promise<string>,
): Promise<PickResult> => {
  const result: PickResult = {photoIds: []};
  for (const original of originals) {
    try {
      result.photoIds.push(await storePhoto(original));
    } catch {
      result.failure = 'unreadable';
    }
  }
  return result;
};
