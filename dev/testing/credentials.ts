import type { Credentials } from '@/types/api';

import accounts from '../accounts.json';

export function getCredentials(username: string): Credentials {
  return { username, password: accounts.find((account) => account.username === username)?.password ?? '' };
}
