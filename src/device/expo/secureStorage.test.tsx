import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('the token stays readable while the phone is locked', async () => {
  const expected = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  await secureStorage.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token', expected);
});

test('the token is read and deleted under the key and options that stored it', async () => {
  await secureStorage.setToken('token');
  const [key, , options] = jest.mocked(SecureStore.setItemAsync).mock.calls[0]!;

  await secureStorage.getToken();
  await secureStorage.deleteToken();

  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(key, options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(key, options);
});

test('signed-out tokens are read back as they were stored', async () => {
  const expected = ['first', 'second'];
  await secureStorage.setSignedOutTokens(expected);
  const [storedKey, storedValue] = jest.mocked(SecureStore.setItemAsync).mock.calls[0]!;
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (key) => (key === storedKey ? storedValue : null));

  const actual = await secureStorage.getSignedOutTokens();

  expect(actual).toEqual(expected);
});
