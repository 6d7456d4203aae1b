import { signInToApi } from '../../dev/seed/apiSession';
import { expect, test } from '../support/fixtures';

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

test('the language chosen at sign-in stays after a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.press('中文');
  await phone.expectText('病死畜禽收集与无害化处理');

  await phone.restartApp();

  await phone.expectText('病死畜禽收集与无害化处理');
});

test('a changed password replaces the old one', async ({ openPhone, server }) => {
  const phone = await openPhone('collector');
  await phone.openTab('Profile');
  await phone.press('Change password');

  await phone.fill('Current password', 'clearherd-dev');
  await phone.fill('New password', 'a-longer-password');
  await phone.fill('Repeat the new password', 'a-longer-password');
  await phone.press('Change password');

  await phone.expectText('Password changed');
  await expect(signInToApi(server.url, 'collector')).rejects.toThrow('401');
});

test('a session that the server ends returns the user to sign-in', async ({ openPhone, api }) => {
  const phone = await openPhone('collector');

  await api.collector.request('POST', '/auth/password', {
    currentPassword: 'clearherd-dev',
    newPassword: 'a-longer-password',
  });

  await phone.expectText('Your session has ended');
});
