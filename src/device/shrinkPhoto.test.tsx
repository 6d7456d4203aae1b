import { ImageManipulator } from 'expo-image-manipulator';

import { shrinkPhoto } from './shrinkPhoto';

jest.mock('expo-image-manipulator', () => ({ SaveFormat: {}, ImageManipulator: { manipulate: jest.fn() } }));

/** Returns the context that every call of manipulate gives, and the image that it renders. */
function mockManipulator(width: number, height: number) {
  const image = { width, height, release: jest.fn(), saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }) };
  const context = { resize: jest.fn().mockReturnThis(), release: jest.fn(), renderAsync: async () => image };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

test.each([
  [4000, 3000, 1600],
  [3000, 4000, 1200],
  [800, 600, 800],
])('a photo of %i by %i pixels becomes %i wide', async (width, height, expected) => {
  const { context } = mockManipulator(width, height);

  await shrinkPhoto('file:///cache/picture.jpg');

  expect(context.resize).toHaveBeenCalledWith({ width: expected });
});

test('both contexts and both images are released', async () => {
  const { context, image } = mockManipulator(4000, 3000);

  await shrinkPhoto('file:///cache/picture.jpg');

  expect(context.release).toHaveBeenCalledTimes(2);
  expect(image.release).toHaveBeenCalledTimes(2);
});
