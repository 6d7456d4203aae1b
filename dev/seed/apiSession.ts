import type { Session, User } from '@/types/api';

import accounts from '../accounts.json';

/** A test account's session, for scripts that act through the API. */
export interface ApiSession {
  user: User;
  token: string;
  /** Resolves to the response body, and rejects on any status but 2xx. */
  request: <Body>(method: string, path: string, body?: object) => Promise<Body>;
}

export async function signInToApi(apiUrl: string, username: string): Promise<ApiSession> {
  async function sendRequest<Body>(token: string, method: string, path: string, body?: object): Promise<Body> {
    const isForm = body instanceof FormData;
    const response = await fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, ...(!isForm && { 'Content-Type': 'application/json' }) },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path} as ${username} gave ${response.status}: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as Body;
  }

  const credentials = accounts.find((account) => account.username === username);
  const { token, user } = await sendRequest<Session>('', 'POST', '/auth/login', credentials);
  return { user, token, request: (method, path, body) => sendRequest(token, method, path, body) };
}
