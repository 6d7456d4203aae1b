import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '../types';

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the system is left to purge it.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
