import { type RealServer, SERVER_START_TIMEOUT_MS, startRealServer } from '../../dev/testing/realServer';
import { measureRoutineCase, measureTags, openPhones, type Phones } from '../../dev/testing/syncTraffic';
import { startTeam } from '../../dev/testing/team';
import type { Traffic } from '../../dev/testing/traffic';

let server: RealServer;
let phones: Phones;

const countBytes = ({ bodyByteCount, headerByteCount }: Traffic) => bodyByteCount + headerByteCount;

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_START_TIMEOUT_MS);
afterAll(() => server?.stop());

// New phones have no poll due during a test.
beforeEach(async () => {
  phones = await openPhones(await startTeam(server.url));
});
afterEach(() => phones.team.stop());

test('a routine case takes the collector at most 14 requests and 24 kB, and another phone 6 and 11 kB', async () => {
  const { collector, other } = await measureRoutineCase(phones);

  expect(collector.requestCount).toBeLessThanOrEqual(14);
  expect(countBytes(collector)).toBeLessThan(24_000);
  expect(other.requestCount).toBeLessThanOrEqual(6);
  expect(countBytes(other)).toBeLessThan(11_000);
});

test('300 unsent tags take under 10 requests and 60 kB', async () => {
  const { collector } = await measureTags(phones, 0, 300);

  expect(collector.requestCount).toBeLessThan(10);
  expect(countBytes(collector)).toBeLessThan(60_000);
});

test('one more tag on a large case is under 1 kB of content for each phone', async () => {
  const { collector, other } = await measureTags(phones, 200, 1);

  expect(collector.bodyByteCount).toBeLessThan(1000);
  expect(other.bodyByteCount).toBeLessThan(1000);
});
