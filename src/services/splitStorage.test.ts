import { randomUUID } from 'node:crypto';

import { createDeviceProcess, createPhoneState, type PhoneState } from '../../dev/testing/memoryDevice';
import { waitUntil } from '../../dev/testing/waitUntil';
import { createSplitStorage } from './splitStorage';

const KEY = 'users/collector/drafts/receipt';
/** 3 MB in UTF-8. */
const LONG_TEXT = '猪'.repeat(1_000_000);
const OTHER_LONG_TEXT = '牛'.repeat(1_000_000);

let state: PhoneState;
beforeEach(() => {
  state = createPhoneState();
});

/** Each call is a new run of the app. */
const launchStorage = () => createSplitStorage(createDeviceProcess(state).device.storage, randomUUID);
const readText = async () => (await launchStorage().multiGet([KEY]))[0]?.[1];

async function crashWhileWriting(text: string, fatalWriteKeys: RegExp) {
  state.fatalWriteKeys = fatalWriteKeys;
  void launchStorage().multiSet([[KEY, text]]);
  await waitUntil(() => !state.fatalWriteKeys);
}

test('a text over 2 MB is read back after a restart', async () => {
  await launchStorage().multiSet([[KEY, LONG_TEXT]]);

  expect(await readText()).toBe(LONG_TEXT);
});

test('no character is cut in two', async () => {
  const expected = `a${'𠮷'.repeat(500_000)}`;

  await launchStorage().multiSet([[KEY, expected]]);

  expect((await readText()) === expected).toBe(true);
});

test('parts are not listed as keys', async () => {
  const storage = launchStorage();

  await storage.multiSet([[KEY, LONG_TEXT]]);

  expect(await storage.getAllKeys()).toEqual([KEY]);
});

test('a crash between the parts and their key leaves the earlier text', async () => {
  await launchStorage().multiSet([[KEY, LONG_TEXT]]);

  await crashWhileWriting(OTHER_LONG_TEXT, /^users/);

  expect((await readText()) === LONG_TEXT).toBe(true);
});

test('the parts that a crash left are removed by the first change of the next run', async () => {
  await crashWhileWriting(LONG_TEXT, /^users/);

  await launchStorage().multiSet([['other', '1']]);

  expect([...state.storage.keys()]).toEqual(['other']);
});

test('a refused part fails the whole write', async () => {
  state.refusedWriteKeys = /^parts/;

  const write = launchStorage().multiSet([
    ['other', '1'],
    [KEY, LONG_TEXT],
  ]);

  await expect(write).rejects.toThrow('storage refused the write');
  expect([...state.storage.keys()]).toEqual([]);
});

test('a short text that follows a long one at once replaces it and its parts', async () => {
  const storage = launchStorage();

  await Promise.all([storage.multiSet([[KEY, LONG_TEXT]]), storage.multiSet([[KEY, '1']])]);

  expect([...state.storage]).toEqual([[KEY, '1']]);
});

test('a removal takes the parts with it', async () => {
  const storage = launchStorage();
  await storage.multiSet([[KEY, LONG_TEXT]]);

  await storage.multiRemove([KEY]);

  expect([...state.storage.keys()]).toEqual([]);
});

test('a text with a missing part is not returned short', async () => {
  await launchStorage().multiSet([[KEY, LONG_TEXT]]);
  state.storage.delete([...state.storage.keys()].find((key) => key.endsWith('/1'))!);

  await expect(readText()).rejects.toThrow('is missing');
});
