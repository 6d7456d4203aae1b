import type { Credentials } from '@/types/api';

import accounts from '../accounts.json';
import type { Username } from '../stand-ins/api/organisation';

export function getCredentials(username: Username): Credentials {
  return { username, password: accounts.find((account) => account.username === username)?.password ?? '' };
}
