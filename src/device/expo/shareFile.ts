import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { StorageError } from '@/domain/failure';

import type { SharedFile } from '../types';

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the system is left to purge it.
  const file = new File(Paths.cache, name);
  try {
    file.create({ overwrite: true });
    await file.write(content);
  } catch (error) {
    throw new StorageError(error);
  }
  await shareAsync(file.uri, { mimeType });
}
