import { ImageManipulator } from 'expo-image-manipulator';

import { shrinkPhoto } from './shrinkPhoto';

jest.mock('expo-image-manipulator', () => ({ SaveFormat: {}, ImageManipulator: { manipulate: jest.fn() } }));

const PICTURE_URI = 'file:///cache/picture.jpg';

/** Returns the context that manipulate gives, and the image that it renders. */
function mockManipulator() {
  const image = { release: jest.fn(), saveAsync: jest.fn(async () => ({ uri: 'file:///cache/small.jpg' })) };
  const context = { release: jest.fn(), renderAsync: async () => image };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

test('a photo is decoded within 1,600 pixels on each edge', async () => {
  mockManipulator();

  await shrinkPhoto(PICTURE_URI);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICTURE_URI, { maxWidth: 1600, maxHeight: 1600 });
});

test('the context and the image are released', async () => {
  const { context, image } = mockManipulator();

  await shrinkPhoto(PICTURE_URI);

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
});

test('the image is released after a failed save', async () => {
  const { image } = mockManipulator();
  image.saveAsync.mockRejectedValueOnce(new Error('no space left on device'));

  await expect(shrinkPhoto(PICTURE_URI)).rejects.toThrow();

  expect(image.release).toHaveBeenCalledTimes(1);
});
