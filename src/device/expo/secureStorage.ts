import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../types';

const TOKEN_KEY = 'sessionToken';
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';
const DEVICE_TOKEN_KEY = 'deviceToken';
// With the default accessibility, a locked iPhone could not read the token to send its work.
const options: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  getSignedOutTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY, options)) ?? '[]') as string[],
  setSignedOutTokens: (tokens) => SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), options),
  getDeviceToken: () => SecureStore.getItemAsync(DEVICE_TOKEN_KEY, options),
  setDeviceToken: (token) => SecureStore.setItemAsync(DEVICE_TOKEN_KEY, token, options),
};
