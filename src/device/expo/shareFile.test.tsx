import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const WORKBOOK = { name: 'report.xlsx', mimeType: 'application/zip', content: new Uint8Array([1, 2, 3]) };

test('the share sheet gets the file by its name and type', async () => {
  await shareFile(WORKBOOK);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/report\.xlsx$/), { mimeType: WORKBOOK.mimeType });
});

test('a second export of the same name replaces the first', async () => {
  const expected = [4, 5];
  await shareFile(WORKBOOK);

  await shareFile({ ...WORKBOOK, content: new Uint8Array(expected) });

  const actual = [...(await new File(jest.mocked(shareAsync).mock.lastCall![0]).bytes())];
  expect(actual).toEqual(expected);
});
