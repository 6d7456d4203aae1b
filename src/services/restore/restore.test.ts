import { ApiError } from '@/api/ApiError';
import { selectLostCases } from '@/store/lostWork';
import { selectSession, selectUser } from '@/store/session';
import type { Case } from '@/types/api';
import type { Write } from '@/writes/kinds';

import { withConnection } from '../../../dev/environment/database';
import { type CaseBuilder, createCaseBuilder } from '../../../dev/seed/caseBuilder';
import { addEvidence, EVIDENCE_KINDS } from '../../../dev/seed/evidence';
import { getCredentials } from '../../../dev/testing/credentials';
import { TestPhone } from '../../../dev/testing/phone';
import { type RealServer, SERVER_START_TIMEOUT_MS, startRealServer } from '../../../dev/testing/realServer';
import type { Backup } from '../../../dev/testing/restorableServer';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  buildCaseEdit,
  buildEarTag,
  buildPhoto,
  buildReceipt,
  buildTransition,
  createTagNo,
  PIN,
} from '../../../dev/testing/writes';

jest.setTimeout(90_000);

let server: RealServer;
let emptyBackup: Backup;
let api: CaseBuilder;
let phone: TestPhone;

beforeAll(async () => {
  server = await startRealServer();
  emptyBackup = await server.backUp();
}, SERVER_START_TIMEOUT_MS);
afterAll(() => server?.stop());

beforeEach(async () => {
  await server.restore(emptyBackup);
  api = await createCaseBuilder(server.url);
  phone = new TestPhone(server.url);
  await phone.services.start();
  await phone.signIn('collector');
});
afterEach(() => phone.kill());

const listLostCases = () => phone.select(selectLostCases);
const listLostTypes = () => listLostCases().flatMap(({ records }) => records.map(({ type }) => type));
const hasStoredText = (text: string) => [...phone.state.storage.values()].some((value) => value.includes(text));
const syncPhone = () => phone.userServices.caseSync.syncChanges();

/** Resolves once the phone has met the 401 and stored the end of its session. */
async function restoreServer(backup: Backup) {
  await server.restore(backup);
  api = await createCaseBuilder(server.url);
  phone.emitSystemEvent('foreground');
  await waitUntil(() => phone.state.storage.has('session/end'));
}

async function signInAndCompare() {
  await phone.signIn('collector');
  await phone.userServices.lostWork.compareHeldCases();
}

async function addTag(record: Case) {
  await api.collector.request('POST', '/eartags', buildEarTag(record.id).body);
  await syncPhone();
}

/** Leaves the phone signed out, with count cases that the server has lost. */
async function loseCases(count: number): Promise<Case[]> {
  const cases: Case[] = [];
  for (let index = 0; index < count; index++) cases.push(await api.buildCase({ status: 'new' }));
  await syncPhone();
  await restoreServer(emptyBackup);
  return cases;
}

test('the sign-in screen is told of the restore', async () => {
  await restoreServer(emptyBackup);

  expect(phone.select(selectSession)).toEqual({
    status: 'signedOut',
    expiredUsername: 'collector',
    isAfterRestore: true,
  });
});

test('nothing is listed when nothing was lost', async () => {
  await api.buildCase({ status: 'disposed' });
  await syncPhone();
  await restoreServer(await server.backUp());

  await signInAndCompare();

  expect(listLostCases()).toEqual([]);
});

describe('a case that was disposed of after the backup', () => {
  let record: Case;

  beforeEach(async () => {
    record = await api.buildCase({ status: 'on_site', reportedHead: 1 });
    const backup = await server.backUp();
    await api.dispatcher.request('PATCH', `/cases/${record.id}`, buildCaseEdit(3, { reporterName: 'Li Na' }).body);
    await addEvidence(api.collector, record, {
      kinds: EVIDENCE_KINDS,
      tagNos: [createTagNo()],
      arrivedAt: record.createdAt,
    });
    await api.collector.request('POST', `/cases/${record.id}/transition`, buildTransition(4, 'collected').body);
    await api.collector.request('POST', `/cases/${record.id}/transition`, buildTransition(5, 'delivered').body);
    await api.plant.request('POST', '/receipts', buildReceipt(record.id, 6).body);
    await syncPhone();
    await restoreServer(backup);
    await signInAndCompare();
  });

  test("shows the server's copy", () => {
    expect(phone.findCase(record.id)).toEqual({ ...record, writeCount: expect.any(Number) });
  });

  test('has each later record listed', () => {
    const expected = [
      'disinfection',
      'earTag',
      'edit',
      'event',
      'event',
      'event',
      'inspection',
      'photo',
      'photo',
      'photo',
      'receipt',
    ];

    expect(listLostTypes().sort()).toEqual(expected);
  });
});

describe('a case that was created after the backup', () => {
  let caseId: string;

  beforeEach(async () => {
    caseId = (await loseCases(1))[0]!.id;
    await signInAndCompare();
  });

  test('moves from the case list to the lost ones', () => {
    expect(phone.findCase(caseId)).toBeUndefined();
    expect(listLostCases()).toMatchObject([{ id: caseId, isWholeCase: true }]);
  });

  test('stays listed through a sign-out', async () => {
    await phone.services.session.signOut();

    await signInAndCompare();

    expect(listLostCases()).toMatchObject([{ id: caseId }]);
  });

  test('is not shown to the next user', async () => {
    await phone.services.session.signOut();

    await phone.signIn('collector2');

    expect(listLostCases()).toEqual([]);
  });

  test('leaves the phone when the user removes it', async () => {
    await phone.userServices.lostWork.remove(caseId);

    expect(hasStoredText(caseId)).toBe(false);
  });
});

describe('a comparison of 31 cases, which takes two requests', () => {
  beforeEach(() => loseCases(31));

  test('resumes after the signal was lost', async () => {
    await phone.services.session.signIn(getCredentials('collector'));
    const { api: client, lostWork } = phone.userServices;
    const { get } = client;
    const lostSignal = jest.spyOn(client, 'get').mockImplementation(async (path, request) => {
      if (listLostCases().length > 0) throw new ApiError({ code: 'unreachable' });
      return get(path, request);
    });
    await expect(lostWork.compareHeldCases()).rejects.toThrow('unreachable');

    lostSignal.mockRestore();
    phone.emitSystemEvent('networkChange');

    await waitUntil(() => listLostCases().length === 31);
  });

  test.each([
    ['before the new epoch is stored', /^accounts\//],
    ['before the first result is stored', /\/lostCases\//],
    ['after the first result is stored', /\/heldCases\//],
  ])('resumes after a crash %s', async (_, fatalWriteKeys) => {
    phone.state.fatalWriteKeys = fatalWriteKeys;
    void phone.services.session.signIn(getCredentials('collector'));
    await waitUntil(() => !phone.state.fatalWriteKeys);

    await phone.restart();

    await waitUntil(() => listLostCases().length === 31);
  });
});

test('a crash while the cases are set aside loses none', async () => {
  const { id } = await api.buildCase({ status: 'new' });
  await syncPhone();
  phone.state.fatalWriteKeys = /\/heldCases\//;
  await server.restore(emptyBackup);
  phone.emitSystemEvent('foreground');
  await waitUntil(() => !phone.state.fatalWriteKeys);

  await phone.restart();
  await waitUntil(() => !phone.select(selectUser));
  await signInAndCompare();

  expect(listLostCases()).toMatchObject([{ id }]);
});

describe('a second restore', () => {
  let record: Case;
  let backup: Backup;

  beforeEach(async () => {
    record = await api.buildCase({ status: 'on_site' });
    backup = await server.backUp();
    await addTag(record);
  });

  test('of the same backup adds its losses to those of the first', async () => {
    await restoreServer(backup);
    await signInAndCompare();
    await addTag(record);

    await restoreServer(backup);
    await signInAndCompare();

    expect(listLostTypes()).toEqual(['earTag', 'earTag']);
  });

  test('before the first comparison loses nothing', async () => {
    await restoreServer(backup);
    phone.state.refusedWriteKeys = /\/lostCases\//;
    const warning = jest.spyOn(console, 'warn').mockImplementation();
    await phone.signIn('collector');
    await addTag(record);
    await restoreServer(backup);
    phone.state.refusedWriteKeys = undefined;
    warning.mockRestore();

    await signInAndCompare();

    expect(listLostTypes()).toEqual(['earTag', 'earTag']);
  });

  test('that brings the work back takes it off the list', async () => {
    const completeBackup = await server.backUp();
    await restoreServer(backup);
    await signInAndCompare();

    await restoreServer(completeBackup);
    await signInAndCompare();

    expect(listLostCases()).toEqual([]);
  });
});

describe('unsent work', () => {
  /** Lasts until the session ends. */
  const holdOutbox = () =>
    jest.spyOn(phone.userServices.api, 'sendWrites').mockRejectedValue(new ApiError({ code: 'unreachable' }));

  async function restoreWithUnsentWork(backup: Backup, caseId: string, write: Write) {
    holdOutbox();
    await phone.addWrites(caseId, write);
    await restoreServer(backup);
    await signInAndCompare();
    await phone.drainOutbox();
  }

  test('is sent to a case that the server still has', async () => {
    const { id } = await api.buildCase({ status: 'on_site' });
    await syncPhone();

    await restoreWithUnsentWork(await server.backUp(), id, buildEarTag(id));

    expect((await api.dispatcher.request<Case>('GET', `/cases/${id}`)).earTags).toHaveLength(1);
  });

  test('does not overwrite an edit that has reached the same version since the restore', async () => {
    const { id } = await api.buildCase({ status: 'new' });
    const editName = (reporterName: string) =>
      api.dispatcher.request('PATCH', `/cases/${id}`, buildCaseEdit(1, { reporterName }).body);
    await phone.services.session.signOut();
    await phone.signIn('dispatcher');
    const backup = await server.backUp();
    await editName('Before the restore');
    await syncPhone();
    holdOutbox();
    await phone.addWrites(id, buildCaseEdit(2, { reporterName: 'Unsent' }));
    await restoreServer(backup);
    await editName('After the restore');

    await phone.signIn('dispatcher');
    await phone.drainOutbox();

    expect(phone.listItems()).toMatchObject([{ state: 'conflict' }]);
  });

  test('on a lost case is listed with it, and its photo stays on the phone', async () => {
    const { id } = await api.buildCase({ status: 'on_site' });
    await syncPhone();
    const photo = buildPhoto(id, 'carcass');

    await restoreWithUnsentWork(emptyBackup, id, photo);

    expect(listLostTypes()).toContain('photo');
    expect(phone.state.photoFiles.has(photo.body.id)).toBe(true);
  });

  test('includes track points, which are uploaded after the sign-in', async () => {
    await api.buildCase({ status: 'assigned' });
    await syncPhone();
    await waitUntil(() => phone.state.isTracking);
    const timestamp = Date.now();
    const backup = await server.backUp();
    await server.restore(backup);
    await phone.state.handleFix?.({ ...PIN, timestamp, isMocked: false });
    phone.emitSystemEvent('foreground');
    await waitUntil(() => !phone.select(selectUser));

    await signInAndCompare();
    await waitUntil(() => ![...phone.state.storage.keys()].some((key) => key.includes('/track/')));

    const { items } = await phone.userServices.api.get('/vehicles');
    expect(items.find(({ id }) => id === 'vehicle-collector')).toMatchObject({ lastLat: PIN.lat, lastLng: PIN.lng });
  });
});

test('a sign-in that shows a disabled account erases the cases that waited for the comparison', async () => {
  const [record] = await loseCases(1);
  await withConnection(server.databaseUrl, (client) =>
    client.query("UPDATE users SET active = false WHERE id = 'collector'"),
  );

  await expect(phone.signIn('collector')).rejects.toThrow('account_not_enabled');

  expect(hasStoredText(record!.reporterPhone)).toBe(false);
});
