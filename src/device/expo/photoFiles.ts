import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../types';

// The system purges the cache directory, and iOS moves the app's container, so no absolute path is ever stored.
const getDirectory = (): Directory => new Directory(Paths.document, 'unsent-photos');
const getFile = (photoId: string): File => new File(getDirectory(), `${photoId}.jpg`);

export const photoFiles: PhotoFiles = {
  async save(photoId, temporaryUri) {
    getDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getFile(photoId));
  },

  getUri: async (photoId) => getFile(photoId).uri,

  async getUploadPart(photoId) {
    const file = getFile(photoId);
    // React Native reports a missing file as a network error, which would be retried forever.
    if (!file.exists) throw new Error(`the file of photo ${photoId} is missing`);
    return { uri: file.uri, name: file.name, type: 'image/jpeg' };
  },

  async remove(photoId) {
    const file = getFile(photoId);
    if (file.exists) file.delete();
  },
};
