import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {compressImage} from '../../../../domain/matters/images';
import {storePhotos, type PhotoPicker} from '../photoPicker';

/** Not a cache directory, which the system may purge. A photo id is a file name, because iOS moves this path on updates. */
const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/draft-photos`;

/** On Android the picker leaves more copies in the cache than its response lists. */
const PICKER_CACHE_PREFIX = 'rn_image_picker_lib_temp_';

const deleteFiles = async (paths: string[]) => {
  await Promise.allSettled(paths.map(path => FileSystem.unlink(path)));
};

const listFiles = async (directory: string, namePrefix = '') => {
  const names = (await FileSystem.exists(directory))
    ? await FileSystem.ls(directory)
    : [];
  return names
    .filter(name => name.startsWith(namePrefix))
    .map(name => `${directory}/${name}`);
};

/** The picker's copies keep the original's metadata, including its location. */
const deletePickerCopies = async (assets: Asset[]) =>
  deleteFiles([
    ...assets.flatMap(({uri}) =>
      uri?.startsWith('file://') ? decodeURI(uri.slice('file://'.length)) : [],
    ),
    ...(await listFiles(Dirs.CacheDir, PICKER_CACHE_PREFIX)),
  ]);

const storePhoto = async ({uri, width = 0, height = 0}: Asset) => {
  if (!uri || width <= 0 || height <= 0) {
    throw new Error(`Asset has no uri or an invalid size: ${width}x${height}`);
  }
  if (!(await FileSystem.exists(PHOTO_DIRECTORY))) {
    await FileSystem.mkdir(PHOTO_DIRECTORY);
  }
  const temporaryPaths: string[] = [];
  try {
    const {path, name} = await compressImage(
      {width, height},
      async ({maxEdge, quality}) => {
        const rotation = 0;
        const outputDirectory = null;
        const keepMetadata = false;
        const jpeg = await ImageResizer.createResizedImage(
          uri,
          maxEdge,
          maxEdge,
          'JPEG',
          quality,
          rotation,
          outputDirectory,
          keepMetadata,
          {mode: 'contain', onlyScaleDown: true},
        );
        temporaryPaths.push(jpeg.path);
        return jpeg;
      },
    );
    await FileSystem.cp(path, `${PHOTO_DIRECTORY}/${name}`);
    return name;
  } finally {
    await deleteFiles(temporaryPaths);
  }
};

/** The picker does not request the permission: without it, Android fails and iOS shows a black viewfinder. */
const takePhoto = async (): Promise<ImagePickerResponse> => {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.GRANTED) {
    return launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'});
  }
  return {
    errorCode:
      status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission',
  };
};

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const {errorCode, assets = []} = await (source === 'camera'
      ? takePhoto()
      : launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: maxCount,
          assetRepresentationMode: 'compatible',
        }));
    if (errorCode) {
      const failure =
        errorCode === 'permission' ? 'camera_denied' : 'unavailable';
      return {photoIds: [], failure};
    }
    // Android's fallback picker ignores `selectionLimit`.
    const result = await storePhotos(assets.slice(0, maxCount), storePhoto);
    await deletePickerCopies(assets);
    return result;
  },

  async loadPhoto(photoId) {
    const uri = `file://${PHOTO_DIRECTORY}/${photoId}`;
    return {uri, file: {uri, name: photoId, type: 'image/jpeg'}};
  },

  deletePhoto: photoId => deleteFiles([`${PHOTO_DIRECTORY}/${photoId}`]),

  async deleteAllPhotos() {
    await deleteFiles(await listFiles(PHOTO_DIRECTORY));
    await deletePickerCopies([]);
  },
};
