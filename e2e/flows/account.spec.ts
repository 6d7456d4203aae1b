import { withConnection } from '../../dev/environment/database';
import { signInToApi } from '../../dev/seed/apiSession';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

/** Sends ten wrong passwords for the collector from the address that every phone of a test has. */
async function lockCollector(apiUrl: string) {
  const body = JSON.stringify({ username: 'collector', password: 'not-the-password' });
  for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
    await fetch(`${apiUrl}/auth/login`, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body });
  }
}

async function changePassword(phone: Phone, newPassword: string) {
  await phone.openTab('Profile');
  await phone.press('Change password');
  await phone.fill('Current password', 'clearherd-dev');
  await phone.fill('New password', newPassword);
  await phone.fill('Repeat the new password', newPassword);
  await phone.press('Change password');
}

test('a disabled account is told that it is not enabled', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.submitCredentials('disabled', 'clearherd-dev');

  await phone.expectText('Account not enabled');
});

test('a wrong password is reported at its field', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.submitCredentials('collector', 'not-the-password');

  await phone.expectText('Wrong password');
  await expect(phone.getField('Password')).toBeFocused();
});

test('a locked sign-in says how long the lock lasts', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await lockCollector(server.url);

  await phone.submitCredentials('collector', 'clearherd-dev');

  await phone.expectText('Too many attempts. Try again in 15 minutes.');
});

test('a phone that was signed out of signs in through a lock', async ({ openPhone, server }) => {
  const phone = await openPhone('collector');
  await phone.openTab('Profile');
  await phone.press('Sign out');
  await phone.press('Sign out');
  await phone.expectText('Forgot your password?');
  await phone.restartApp();
  await lockCollector(server.url);

  await phone.signIn('collector');

  await phone.expectText('Collector · Wuxue county');
});

test('the language chosen at sign-in stays after a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.press('中文');
  await phone.expectText('病死畜禽收集与无害化处理');

  await phone.restartApp();

  await phone.expectText('病死畜禽收集与无害化处理');
});

test('a changed password replaces the old one', async ({ openPhone, server }) => {
  const phone = await openPhone('collector');

  await changePassword(phone, 'a-longer-password');

  await phone.expectText('Password changed');
  await expect(signInToApi(server.url, 'collector')).rejects.toThrow('401');
});

test('the current password is refused as the new one', async ({ openPhone }) => {
  const phone = await openPhone('collector');

  await changePassword(phone, 'clearherd-dev');

  await phone.expectText('Choose a password other than the current one');
});

test('a password change without signal says that it needs a connection', async ({ openPhone }) => {
  const phone = await openPhone('collector');
  await phone.goOffline();

  await changePassword(phone, 'a-longer-password');

  await phone.expectText('Offline. This screen needs a connection.');
});

test('a session that the server ends returns the user to sign-in', async ({ openPhone, api }) => {
  const phone = await openPhone('collector');

  await api.collector.request('POST', '/auth/password', {
    currentPassword: 'clearherd-dev',
    newPassword: 'a-longer-password',
  });

  await phone.expectText('Your session has ended');
});

async function signInWithFirstPassword(phone: Phone, databaseUrl: string) {
  await withConnection(databaseUrl, (client) => client.query('UPDATE users SET must_change_password = true'));
  await phone.submitCredentials('collector', 'clearherd-dev');
  await phone.fill('New password', 'my own password');
  await phone.fill('Repeat the new password', 'my own password');
}

test('a first password is replaced before the first screen', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await signInWithFirstPassword(phone, server.databaseUrl);

  await phone.press('Save and sign in');

  await phone.expectText('Collector · Wuxue county');
});

test('a new password whose response was lost signs in at the second try', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await signInWithFirstPassword(phone, server.databaseUrl);
  await phone.page.route('**/auth/login', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.press('Save and sign in');
  await phone.expectText('No connection');

  await phone.press('Save and sign in');

  await phone.expectText('Collector · Wuxue county');
});
