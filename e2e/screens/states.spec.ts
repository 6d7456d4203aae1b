import type { Route } from '@playwright/test';

import { test } from '../support/fixtures';
import { collectLoad, openCase, takeInspectionPhotos, transitionAsDispatcher } from '../support/steps';
import { inspectScreen } from './inspectScreen';

const BLOCKED = {
  camera: 'blocked',
  location: 'blocked',
  backgroundLocation: 'blocked',
  notifications: 'blocked',
} as const;

function failRequest(route: Route) {
  return route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
}

test('loading and failed lists', async ({ openPhone }) => {
  const phone = await openPhone();
  const heldRoutes: Route[] = [];
  await phone.page.route(/\/cases\?|\/cases$/, (route) => heldRoutes.push(route));
  await phone.signIn('dispatcher');
  await inspectScreen(phone, 'case-list-loading', 'Assigned');
  await phone.page.route(/\/(cases|reports|trace|tracks)\b/, failRequest);
  await Promise.allSettled(heldRoutes.map(failRequest));
  await inspectScreen(phone, 'case-list-error', 'Could not load');
  await phone.openTab('Reports');
  await inspectScreen(phone, 'reports-error', 'Could not load');
  await phone.openTab('Trace');
  await phone.search('12345');
  await inspectScreen(phone, 'trace-error', 'Could not load');
});

test('empty screens', async ({ openPhone }) => {
  const operator = await openPhone('plant');
  await inspectScreen(operator, 'plant-arrivals-empty', 'No loads on the way');
  await operator.press('Everything is sent');
  await inspectScreen(operator, 'sync-queue-empty', 'Sync now');

  const supervisor = await openPhone('county');
  await inspectScreen(supervisor, 'reports-empty', 'Cases by status');
  await supervisor.press('New: 0');
  await inspectScreen(supervisor, 'report-cases-empty', 'No cases here');
  await supervisor.press('Back');
  await supervisor.openTab('Trace');
  await supervisor.search('99999');
  await inspectScreen(supervisor, 'trace-no-match', 'Nothing found');
  await supervisor.openTab('Map');
  await inspectScreen(supervisor, 'vehicle-map-empty', 'No vehicle here has a position');
  await supervisor.press('Search and list');
  await supervisor.press(/2H731/);
  await supervisor.press('Playback');
  await inspectScreen(supervisor, 'track-playback-empty', 'No track in this period');
});

test('denied permissions', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector', { permissions: BLOCKED, canDial: false });
  await inspectScreen(phone, 'case-list-not-tracking', 'Location is not shared');
  await phone.press(/^Location is not shared/);
  await inspectScreen(phone, 'permission-blocked', 'Location sharing is off');
  await phone.press('Not now');
  await openCase(phone);
  await inspectScreen(phone, 'case-detail-assigned', 'Nothing on site?');
  await phone.press('Call Wang Jianguo');
  await inspectScreen(phone, 'cannot-dial', 'Copy number');
  await phone.press('Close');
  await phone.press('Route');
  await inspectScreen(phone, 'route', 'Baidu Maps');
  await phone.press('Close');
  await phone.press('Arrive');
  await inspectScreen(phone, 'arrive-no-position', 'Your position is not available');
  await phone.choose('No GPS signal');
  await phone.press('Arrive');
  await phone.press(/^Inspect:/);
  await inspectScreen(phone, 'inspection-no-camera', 'The camera is off');
  await phone.press('Back');
  await phone.press(/^Scan: Ear tags/);
  await inspectScreen(phone, 'ear-tags-no-camera', 'The camera is off');
});

test('a failed upload and a case that becomes read-only', async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await phone.page.route(/\/photos$/, failRequest);
  await openCase(phone);
  await phone.press(/^Inspect:/);
  await takeInspectionPhotos(phone);
  await phone.expectText(/^Failed$/, 30_000);
  await inspectScreen(phone, 'inspection-failed-upload', '2 changes were not sent');
  await transitionAsDispatcher(api, record, { toStatus: 'cancelled', reason: 'Reported twice' });
  await inspectScreen(phone, 'read-only', 'can no longer be changed');
  await phone.press('Back');
  await inspectScreen(phone, 'case-detail-cancelled', 'Reported twice');
});

test('a load whose case was cancelled offline', async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'assigned' });
  const collector = await openPhone('collector');
  await openCase(collector);
  await collector.goOffline();
  await collectLoad(collector);
  await inspectScreen(collector, 'case-detail-offline', 'Waiting to sync');

  const operator = await openPhone('plant');
  await operator.press('Scan case code');
  await operator.scanCode(record.id);
  await inspectScreen(operator, 'plant-receipt-waiting', 'Keep as draft');
  await operator.fill('Received head', '3');
  await operator.fill('Received weight', '280');
  await operator.press('Keep as draft');
  await inspectScreen(operator, 'plant-arrivals-waiting', 'Receipt kept as a draft');

  await transitionAsDispatcher(api, record, { toStatus: 'cancelled', reason: 'Reported twice' });
  await collector.goOnline();
  await collector.press(/was not sent/);
  await collector.press('Review');
  await inspectScreen(collector, 'conflict-follow-up', 'Create follow-up case');
});

test('reassigning, and a session that ends', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.press('Reassign');
  await phone.press('Save changes');
  await inspectScreen(phone, 'reassign-invalid', 'Give a reason');
  await api.dispatcher.request('POST', '/auth/password', {
    currentPassword: 'clearherd-dev',
    newPassword: 'a-longer-password',
  });
  await inspectScreen(phone, 'sign-in-expired', 'Your session has ended');
});

test('an error in rendering', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  const phone = await openPhone();
  // React logs the error that the boundary catches.
  phone.page.removeAllListeners('console');
  await phone.page.route(/\/cases\?|\/cases$|\/case-deltas/, async (route) => {
    const response = await route.fetch();
    const malformedBody = (await response.text()).replace(/"reporterName":"[^"]*"/, '"reporterName":{"isText":false}');
    await route.fulfill({ response, body: malformedBody });
  });
  await phone.signIn('dispatcher');
  await openCase(phone);
  await inspectScreen(phone, 'crash', 'This screen stopped working');
});
