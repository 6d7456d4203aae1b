import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Modal, RefreshControl, StatusBar, StyleSheet, Text } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';

import { findLostCase } from '@/domain/lostWork';
import { i18n } from '@/i18n';
import { lostCasesStored } from '@/store/lostWork';
import type { Case } from '@/types/api';
import type { RootStackParamList, TabParamList } from '@/types/navigation';

import type { Username } from '../dev/stand-ins/api/organisation';
import { listStringsOutsideText, mountApp, openRoute } from '../dev/testing/native/mountApp';
import { DATE_RANGE, FARM_ID, stubReadRoutes } from '../dev/testing/native/stubReadRoutes';
import { type Scenario, startScenario } from '../dev/testing/scenario';
import { buildCancellation, buildCaseCreation, buildCaseEdit } from '../dev/testing/writes';

type SeedStatus = Parameters<Scenario['seedCase']>[0];
type RouteName = keyof RootStackParamList;

const t = i18n.t;
let scenario: Scenario;
let consoleError: jest.SpyInstance;

beforeEach(() => {
  // The services update the store by themselves, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => scenario.stop());

/** Signs username in, with one case on the server, and mounts the app. */
async function startApp(username: Username, status: SeedStatus = 'collected'): Promise<Case> {
  scenario = await startScenario(username);
  const record = await scenario.seedCase(status);
  stubReadRoutes(scenario.phone, record);
  await mountApp(scenario.phone);
  return record;
}

function openTab(name: keyof TabParamList): void {
  fireEvent.press(screen.getByRole('tab', { name: new RegExp(t(`common.tabs.${name}`)) }));
}

async function expectScreenWithoutError(): Promise<void> {
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(consoleError.mock.calls).toEqual([]);
  expect(listStringsOutsideText()).toEqual([]);
  for (const text of [t('crash.title'), t('common.loadFailed'), t('common.readOnly')]) {
    expect(screen.queryByText(text)).toBeNull();
  }
}

describe('screens', () => {
  const tabsByUser: [Username, (keyof TabParamList)[]][] = [
    ['collector', ['Cases', 'Map', 'Trace', 'Profile']],
    ['dispatcher', ['Cases', 'Map', 'Trace', 'Reports', 'Profile']],
    ['plant', ['Arrivals', 'Trace', 'Profile']],
    ['county', ['Reports', 'Review', 'Map', 'Trace', 'Profile']],
  ];

  test.each(tabsByUser)('each tab of %s renders without an error', async (username, tabNames) => {
    await startApp(username);

    for (const tabName of tabNames) {
      openTab(tabName);
      await expectScreenWithoutError();
    }
  });

  const routes: [RouteName, Username, SeedStatus][] = [
    ['CaseDetail', 'collector', 'assigned'],
    ['CaseDetail', 'collector', 'on_site'],
    ['CaseDetail', 'dispatcher', 'new'],
    ['CaseDetail', 'plant', 'collected'],
    ['CaseDetail', 'county', 'collected'],
    ['NewCase', 'dispatcher', 'new'],
    ['EditCase', 'dispatcher', 'new'],
    ['Assign', 'dispatcher', 'new'],
    ['Inspection', 'collector', 'on_site'],
    ['EarTags', 'collector', 'collected'],
    ['Disinfection', 'collector', 'on_site'],
    ['PhotoViewer', 'collector', 'collected'],
    ['CaseCode', 'collector', 'collected'],
    ['Slip', 'collector', 'collected'],
    ['Deliver', 'collector', 'collected'],
    ['SyncQueue', 'collector', 'assigned'],
    ['ScanCaseCode', 'plant', 'collected'],
    ['Receipt', 'plant', 'collected'],
    ['ChangePassword', 'plant', 'collected'],
    ['CaseTrace', 'county', 'collected'],
    ['Farm', 'dispatcher', 'new'],
    ['Farm', 'county', 'new'],
    ['FarmCases', 'county', 'new'],
    ['EditFarm', 'dispatcher', 'new'],
    ['Playback', 'county', 'collected'],
    ['ReportCases', 'county', 'collected'],
    ['Anomalies', 'county', 'collected'],
  ];

  test.each(routes)('%s renders without an error for %s with a case that is %s', async (name, username, status) => {
    const { id: caseId, photos } = await startApp(username, status);
    // Each route reads only its own parameters.
    const params = {
      caseId,
      farmId: FARM_ID,
      photoId: photos[0]?.id,
      vehicleId: 'vehicle-collector',
      title: 'All',
      query: DATE_RANGE,
    };

    await openRoute(name, params);

    await expectScreenWithoutError();
  });

  test('Conflict renders without an error', async () => {
    const { id: caseId, version } = await startApp('dispatcher', 'new');
    scenario.writeAs('dispatcher', caseId, buildCaseEdit(version, { reportedHead: 2 }));
    await scenario.phone.addWrites(caseId, buildCaseEdit(version, { reportedHead: 5 }));
    await scenario.phone.drainOutbox();

    await openRoute('Conflict', { caseId });

    await screen.findByText(t('conflict.keepServerCopy'));
    await expectScreenWithoutError();
  });

  test.each(['LostWork', 'LostCase'] as const)('%s renders without an error', async (name) => {
    const record = await startApp('collector');
    const lostCase = findLostCase({ heldCases: [{ record, signatures: {} }], epoch: 1 });
    scenario.phone.services.store.dispatch(lostCasesStored([lostCase!]));

    await openRoute(name, { caseId: record.id });

    await screen.findByRole('heading', { name: t('lostWork.title') });
    await expectScreenWithoutError();
  });

  test('Profile has no "Lost in a restore" while nothing is lost', async () => {
    await startApp('collector');

    openTab('Profile');

    await screen.findByText(t('profile.signOut'));
    expect(screen.queryByText(t('lostWork.title'))).toBeNull();
  });

  test('the check of each screen detects a string outside Text', async () => {
    const expected = ['0'];
    scenario = await startScenario('dispatcher');
    await mountApp(scenario.phone, { MapView: () => 0 });
    openTab('Map');

    await waitFor(() => expect(listStringsOutsideText()).toEqual(expected));
  });

  test('a class and an inline style both apply', async () => {
    const expected = { fontSize: 16, minHeight: 48, paddingTop: 12, textAlign: 'left' };
    await startApp('collector');

    const { style, textAlign } = screen.getByRole('searchbox').props;

    const actual = { textAlign, ...StyleSheet.flatten(style) };
    expect(actual).toMatchObject(expected);
  });

  test("NativeWind's native runtime supports every class", async () => {
    await startApp('collector');

    const actual = [...getWarnings().values()].flat();

    expect(actual).toEqual([]);
  });
});

describe('phone behaviour', () => {
  test('pulling the case list down shows a case that no event announced', async () => {
    await startApp('dispatcher', 'new');
    await expectScreenWithoutError();
    scenario.api.silenceSockets();
    const caseId = randomUUID();
    scenario.writeAs('dispatcher', caseId, buildCaseCreation(caseId, { species: 'sheep', reportedHead: 7 }));

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(screen.getByText(/Sheep × 7/)).toBeOnTheScreen();
  });

  test("Android's Back closes a dialog", async () => {
    await startApp('collector');
    openTab('Profile');
    fireEvent.press(screen.getByText(t('profile.language')));
    await screen.findByRole('radio', { name: 'English' });

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByRole('radio', { name: 'English' })).toBeNull();
  });

  test('leaving the scanner for another screen releases the camera', async () => {
    scenario = await startScenario('plant');
    const camera = { ...scenario.phone.services.device.camera, Preview: () => <Text>Preview</Text> };
    await mountApp(scenario.phone, { camera });
    await openRoute('ScanCaseCode');
    await screen.findByText('Preview');

    await openRoute('SyncQueue');

    expect(screen.queryByText('Preview', { includeHiddenElements: true })).toBeNull();
  });

  test('the scanner starts after a return from Settings with the camera allowed', async () => {
    scenario = await startScenario('plant');
    const getPermission = jest.fn().mockResolvedValue('blocked');
    const camera = { ...scenario.phone.services.device.camera, getPermission, Preview: () => <Text>Preview</Text> };
    await mountApp(scenario.phone, { camera });
    await openRoute('ScanCaseCode');
    await screen.findByText(t('permissions.camera.blockedTitle'));

    getPermission.mockResolvedValue('granted');
    scenario.phone.emitSystemEvent('foreground');

    expect(await screen.findByText('Preview')).toBeOnTheScreen();
  });

  test('the status bar turns dark again after a dark screen', async () => {
    const expected = ['dark-content'];
    await startApp('collector');
    openTab('Trace');

    openTab('Profile');

    const actual = screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);
    expect(actual).toEqual(expected);
  });

  test('a screen reader announces a missing field on the sign-in screen', async () => {
    scenario = await startScenario();
    await scenario.phone.services.session.signOut();
    await mountApp(scenario.phone);

    fireEvent(screen.getByLabelText(t('signIn.password')), 'submitEditing');

    await screen.findAllByText(t('validation.required'));
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(t('validation.required')),
    );
  });
});

describe('an error in rendering', () => {
  async function crashApp(): Promise<void> {
    scenario = await startScenario('dispatcher');
    await mountApp(scenario.phone, {
      MapView(): ReactNode {
        throw new Error('the map failed to render');
      },
    });
    openTab('Map');
    await screen.findByText(t('crash.title'));
  }

  test('says that unsent work is safe', async () => {
    await crashApp();

    expect(screen.getByText(t('crash.safeTitle'))).toBeOnTheScreen();
  });

  test('leaves the outbox sending', async () => {
    await crashApp();
    const { id: caseId, version } = await scenario.seedCase('new');

    await scenario.phone.addWrites(caseId, buildCancellation(version));

    await waitFor(() => expect(scenario.getServerCase(caseId).status).toBe('cancelled'));
  });

  test('ends with Try again, which returns to the home tab', async () => {
    await crashApp();
    await waitFor(() => expect(screen.UNSAFE_queryByProps({ pointerEvents: 'none' })).toBeNull());

    fireEvent.press(screen.getByRole('button', { name: t('crash.retry') }));

    expect(await screen.findByRole('tab', { name: t('common.tabs.Cases'), selected: true })).toBeOnTheScreen();
  });
});

test('a sign-out erases the cached photos', async () => {
  await startApp('collector');
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  await scenario.phone.services.session.signOut();

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
});
