import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<p>slip</p>';

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printer.printHtml(HTML)).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  const expected = new Error('print service unavailable');
  jest.mocked(printAsync).mockRejectedValueOnce(expected);

  await expect(printer.printHtml(HTML)).rejects.toBe(expected);
});

test('the share sheet gets the PDF under the given name', async () => {
  const renderedFile = new File(Paths.cache, 'rendered.pdf');
  await renderedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValueOnce({ uri: renderedFile.uri, numberOfPages: 1 });

  await printer.sharePdf(HTML, 'slip.pdf');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/slip\.pdf$/), { mimeType: 'application/pdf' });
});

test("the page is printed without the system's font scale", async () => {
  await printer.printHtml(HTML);

  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});
