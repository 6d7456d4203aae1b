import { randomUUID } from 'node:crypto';

import type { Credentials, Session, User } from '@/types/api';

import accounts from '../../accounts.json';
import { users } from './organisation';
import { ProblemError } from './reply';

export interface Sessions {
  signIn: (credentials: Credentials) => Session;
  findUser: (token: string) => User | undefined;
  endSession: (token: string) => void;
  expireTokens: () => void;
  /** Changes a signed-in user's profile, as the administrator would. */
  updateUser: (userId: string, changes: Partial<User>) => void;
}

export function createSessions(): Sessions {
  const usersById = new Map<string, User>(Object.entries(users));
  const userIdsByToken = new Map<string, string>();

  return {
    findUser: (token) => usersById.get(userIdsByToken.get(token) ?? ''),
    endSession: (token) => userIdsByToken.delete(token),
    expireTokens: () => userIdsByToken.clear(),

    signIn({ username, password }) {
      const user = usersById.get(username);
      if (!user?.active) throw new ProblemError('account_not_enabled');
      if (password !== accounts.find((account) => account.username === username)?.password) {
        throw new ProblemError('wrong_password');
      }
      const token = randomUUID();
      userIdsByToken.set(token, user.id);
      return { token, user };
    },

    updateUser(userId, changes) {
      const user = usersById.get(userId);
      if (user) usersById.set(userId, { ...user, ...changes });
    },
  };
}
