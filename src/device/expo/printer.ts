import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '../types';

const PAGE_OPTIONS = {
  // A4 in points. The default is US Letter.
  width: 595,
  height: 842,
  // iOS ignores the page's CSS margins, and Android ignores these.
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Android's web view otherwise applies the system's font scale, and the slip no longer fits one page.
  textZoom: 100,
};

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
