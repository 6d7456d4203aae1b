import { StorageError } from '@/domain/failure';

import { ApiError, getFailure } from './ApiError';

let logError: jest.SpyInstance;

beforeEach(() => {
  logError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test.each([
  [new ApiError({ code: 'timeout' }), 'timeout'],
  [new StorageError(new Error('the disk is full')), 'storage_failed'],
  [new TypeError('record is undefined'), 'unexpected_error'],
])('%s is the failure %s', (error, expected) => {
  expect(getFailure(error).code).toBe(expected);
});

test('an unexpected error is logged', () => {
  const expected = new TypeError('record is undefined');

  getFailure(expected);

  expect(logError).toHaveBeenCalledWith(expect.any(String), expected);
});

test('a failed request is not logged', () => {
  getFailure(new ApiError({ code: 'timeout' }));

  expect(logError).not.toHaveBeenCalled();
});
