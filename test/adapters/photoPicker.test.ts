import ImageResizer from '@bam.tech/react-native-image-resizer';
import {FileSystem} from 'react-native-file-access';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {MAX_IMAGE_BYTES} from '../../domain/matters/images';
import {photoPicker} from '../../src/shared/services/phone/photoPicker';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-file-access', () =>
  require('react-native-file-access/jest/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const CACHE_DIRECTORY = '/mock/CacheDir';
const PHOTO_DIRECTORY = '/mock/DocumentDir/draft-photos';
const files = FileSystem.filesystem;

const listDirectory = directory =>
  [...files.keys()]
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => path.slice(directory.length + 1));

const createAsset = (name = 'original.jpg') => {
  files.set(`/tmp/${name}`, 'original');
  return {uri: `file:///tmp/${name}`, width: 4000, height: 3000};
};

/** Makes the resizer write a JPEG of `getSize(quality)` bytes to the cache directory. */
const mockResizer = getSize =>
  ImageResizer.createResizedImage.mockImplementation(
    async (uri, _width, _height, _format, quality) => {
      const name = `${quality}-${uri.split('/').pop()}`;
      const path = `${CACHE_DIRECTORY}/${name}`;
      files.set(path, 'resized');
      return {name, path, size: getSize(quality)};
    },
  );

const pickFromLibrary = (assets, maxCount = 30) => {
  launchImageLibrary.mockResolvedValue({assets});
  return photoPicker.pickPhotos('library', maxCount);
};

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  // The library's mock has no directories.
  FileSystem.mkdir = jest.fn();
  FileSystem.ls.mockImplementation(async path => listDirectory(path));
  FileSystem.exists.mockImplementation(
    async path => listDirectory(path).length > 0,
  );
  mockResizer(() => 500_000);
});

test('a photo is scaled down as a JPEG without metadata', async () => {
  const asset = createAsset();
  await pickFromLibrary([asset]);
  expect(ImageResizer.createResizedImage.mock.calls).toEqual([
    [
      asset.uri,
      2309,
      2309,
      'JPEG',
      82,
      0,
      null,
      false,
      {mode: 'contain', onlyScaleDown: true},
    ],
  ]);
});

test('only the first result within 2 MiB remains on the phone', async () => {
  files.set(`${CACHE_DIRECTORY}/rn_image_picker_lib_temp_1.jpg`, 'copy');
  mockResizer(quality => MAX_IMAGE_BYTES + (quality > 70 ? 1 : 0));
  await pickFromLibrary([createAsset()]);
  expect([...files.keys()]).toEqual([`${PHOTO_DIRECTORY}/65-original.jpg`]);
});

test('the directory is created once, because mkdir rejects an existing one on Android', async () => {
  await pickFromLibrary([createAsset('a.jpg'), createAsset('b.jpg')]);
  expect(FileSystem.mkdir.mock.calls).toEqual([[PHOTO_DIRECTORY]]);
});

test('a stored photo loads as a multipart file', async () => {
  const {photoIds} = await pickFromLibrary([createAsset()]);
  expect((await photoPicker.loadPhoto(photoIds[0])).file).toEqual({
    uri: `file://${PHOTO_DIRECTORY}/82-original.jpg`,
    name: '82-original.jpg',
    type: 'image/jpeg',
  });
});

test('an unreadable photo does not discard the others', async () => {
  ImageResizer.createResizedImage.mockRejectedValueOnce(
    new Error('decode failed'),
  );
  expect(
    await pickFromLibrary([createAsset('a.jpg'), createAsset('b.jpg')]),
  ).toEqual({photoIds: ['82-b.jpg'], failure: 'unreadable'});
});

test('photos beyond maxCount are dropped', async () => {
  expect(
    await pickFromLibrary([createAsset('a.jpg'), createAsset('b.jpg')], 1),
  ).toEqual({photoIds: ['82-a.jpg']});
});

test('cancelling the camera is not a failure', async () => {
  launchCamera.mockResolvedValue({didCancel: true});
  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({photoIds: []});
});

test.each([
  ['denied', 'camera_denied'],
  ['blocked', 'camera_denied'],
  ['unavailable', 'unavailable'],
])('a camera permission that is %s fails with %s', async (status, failure) => {
  request.mockResolvedValueOnce(status);
  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({
    photoIds: [],
    failure,
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('deleteAllPhotos leaves unrelated cache files', async () => {
  files.set(`${CACHE_DIRECTORY}/map-tile`, 'tile');
  await pickFromLibrary([createAsset()]);
  await photoPicker.deleteAllPhotos();
  expect([...files.keys()]).toEqual([`${CACHE_DIRECTORY}/map-tile`]);
});
