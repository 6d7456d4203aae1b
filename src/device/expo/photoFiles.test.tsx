import { File, Paths } from 'expo-file-system';

import { photoFiles } from './photoFiles';

async function savePhoto(photoId: string): Promise<void> {
  const temporaryFile = new File(Paths.cache, `capture-${photoId}.jpg`);
  temporaryFile.create();
  await temporaryFile.write('image bytes');
  await photoFiles.save(photoId, temporaryFile.uri);
}

test('a saved photo is in the document directory', async () => {
  await savePhoto('saved');

  const actual = new File(await photoFiles.getUri('saved'));

  expect(actual.uri).toContain(Paths.document.uri);
  expect(await actual.text()).toBe('image bytes');
});

test("the upload part is React Native's file descriptor", async () => {
  await savePhoto('uploaded');
  const expected = { uri: await photoFiles.getUri('uploaded'), name: 'uploaded.jpg', type: 'image/jpeg' };

  const actual = await photoFiles.getUploadPart('uploaded');

  expect(actual).toEqual(expected);
});

test('a removed photo has no upload part', async () => {
  await savePhoto('removed');

  await photoFiles.remove('removed');

  await expect(photoFiles.getUploadPart('removed')).rejects.toThrow('is missing');
});

test('removing a missing photo succeeds', async () => {
  await expect(photoFiles.remove('missing')).resolves.toBeUndefined();
});
