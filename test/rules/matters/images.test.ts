import {compressImage, MAX_IMAGE_BYTES} from '../../../domain/matters/images';

const getFirstOptions = (width, height) =>
  compressImage({width, height}, async options => ({...options, size: 1}));

test('a small image is not enlarged', async () => {
  expect(await getFirstOptions(640, 480)).toMatchObject({maxEdge: 640});
});

test('a long screenshot keeps a legible width', async () => {
  const {maxEdge} = await getFirstOptions(1080, 8000);
  expect((maxEdge / 8000) * 1080).toBeGreaterThan(700);
});

test('quality decreases until the image fits', async () => {
  const jpeg = await compressImage(
    {width: 4000, height: 3000},
    async ({quality}) => ({
      quality,
      size: MAX_IMAGE_BYTES + (quality > 70 ? 1 : 0),
    }),
  );
  expect(jpeg).toEqual({quality: 65, size: MAX_IMAGE_BYTES});
});

test('an image that never fits is rejected', async () => {
  await expect(
    compressImage({width: 1, height: 1}, async () => ({size: Infinity})),
  ).rejects.toMatchObject({code: 'too_large'});
});
