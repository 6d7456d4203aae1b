import type { RunningServer } from '../../dev/environment/server';
import { startRealServer } from '../../dev/testing/realServer';
import { startTeam, type Team, type TeamPhone } from '../../dev/testing/team';
import { PIN } from '../../dev/testing/writes';

let server: RunningServer;
let team: Team;
let collector: TeamPhone;
let caseId: string;

beforeAll(async () => {
  server = await startRealServer();
}, 120_000);
afterAll(() => server.stop());

beforeEach(async () => {
  team = await startTeam(server.url);
  caseId = await team.createCase('collector');
  collector = await team.openPhone('collector');
});
afterEach(() => team.stop());

/** Returns the array to which the title of each of phone's alerts is added. */
function collectTitles(phone: TeamPhone) {
  const titles: string[] = [];
  phone.userServices.caseChangeAlerts.addListener((_, title) => titles.push(title));
  return titles;
}

async function syncPhones() {
  await team.dispatcher.sync();
  await collector.sync();
}

test.each([
  { title: 'Case cancelled', changeCase: () => team.dispatcher.cancelCase(caseId) },
  { title: 'Case given to another collector', changeCase: () => team.dispatcher.assignCase(caseId, 'collector2') },
  { title: 'Vehicle changed', changeCase: () => team.dispatcher.assignCase(caseId, 'collector', 'vehicle-collector2') },
  { title: 'The farm’s pin has moved', changeCase: () => team.dispatcher.editReport(caseId, { ...PIN, lat: 30.03 }) },
])('the collector gets a toast and a notification: $title', async ({ title, changeCase }) => {
  const titles = collectTitles(collector);

  await changeCase();
  await syncPhones();

  expect(titles).toEqual([title]);
  expect(collector.state.notifications).toMatchObject([{ caseId, title }]);
});

test('a change in the background also leaves a toast for the collector’s return', async () => {
  const titles = collectTitles(collector);
  collector.emitSystemEvent('background');

  await team.dispatcher.cancelCase(caseId);
  await syncPhones();

  expect(titles).toEqual(['Case cancelled']);
});

test('a change that is fetched before the screens are mounted reaches the first listener', async () => {
  await team.dispatcher.cancelCase(caseId);
  await syncPhones();

  expect(collectTitles(collector)).toEqual(['Case cancelled']);
});

test('a colleague is not told of the change', async () => {
  const colleague = await team.openPhone('collector2');

  await team.dispatcher.cancelCase(caseId);
  await syncPhones();
  await colleague.sync();

  expect(collectTitles(colleague)).toEqual([]);
});
