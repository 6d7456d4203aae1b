import { createPlayback, IDLE_PLAYBACK_MS, listSignalLosses, measureOnDutyMs, splitAtGaps } from './playback';

const MINUTE_MS = 60_000;
const START = Date.parse('2027-01-09T00:00:00Z');

function atMinute(minute: number) {
  return new Date(START + minute * MINUTE_MS).toISOString();
}

function buildTrack(latsByMinute: [minute: number, lat: number][], changes = {}) {
  const points = latsByMinute.map(([minute, lat]) => ({ ts: atMinute(minute), lat, lng: 115, speedKmh: 40 }));
  return { points, stops: [], gaps: [], distanceM: 0, omittedPointCount: 0, ...changes };
}

const trackWithGap = buildTrack(
  [
    [0, 30],
    [1, 30.01],
    [61, 30.5],
    [62, 30.51],
  ],
  { gaps: [{ startedAt: atMinute(1), endedAt: atMinute(61) }] },
);

test('the marker moves linearly between two points', () => {
  const playback = createPlayback(
    buildTrack([
      [0, 30],
      [2, 30.02],
    ]),
  );

  const actual = playback.getFrame(MINUTE_MS);

  expect(actual).toEqual({ time: START + MINUTE_MS, lat: expect.closeTo(30.01), lng: 115, speedKmh: 40 });
});

test('a stop of ten hours takes no longer to play than a short one', () => {
  const stops = [{ startedAt: atMinute(1), endedAt: atMinute(601) }];
  const track = buildTrack(
    [
      [0, 30],
      [1, 30.01],
      [601, 30.01],
      [602, 30.02],
    ],
    { stops },
  );

  const actual = createPlayback(track).durationMs;

  expect(actual).toBe(2 * MINUTE_MS + IDLE_PLAYBACK_MS);
});

test('the marker waits at the start of a gap, without a speed', () => {
  const playback = createPlayback(trackWithGap);

  const actual = playback.getFrame(playback.getOffset(START + 30 * MINUTE_MS));

  expect(actual).toEqual({ time: expect.closeTo(START + 30 * MINUTE_MS), lat: 30.01, lng: 115 });
});

test('the line breaks at a gap', () => {
  const actual = splitAtGaps(trackWithGap).map((run) => run.map(({ lat }) => lat));

  expect(actual).toEqual([
    [30, 30.01],
    [30.5, 30.51],
  ]);
});

test('a track of one point plays as that point', () => {
  const actual = createPlayback(buildTrack([[0, 30]])).getFrame(0);

  expect(actual).toMatchObject({ time: START, lat: 30 });
});

describe('an off-duty period', () => {
  const addOffDuty = (startMinute: number) => ({
    ...trackWithGap,
    offDutyPeriods: [{ startedAt: atMinute(startMinute), endedAt: atMinute(61) }],
  });

  test('that fills a gap leaves no signal loss', () => {
    expect(listSignalLosses(addOffDuty(1))).toEqual([]);
  });

  test('that is part of a gap shortens the signal loss', () => {
    expect(listSignalLosses(addOffDuty(21))).toMatchObject([{ durationMs: 20 * MINUTE_MS }]);
  });

  test("is no part of the track's duration", () => {
    expect(measureOnDutyMs(addOffDuty(1), { startedAt: atMinute(0), endedAt: atMinute(62) })).toBe(2 * MINUTE_MS);
  });
});
