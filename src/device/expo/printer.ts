import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '../types';

/** In points. The default is US Letter. iOS ignores the page's CSS margins, and Android ignores these. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4 });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4 });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
