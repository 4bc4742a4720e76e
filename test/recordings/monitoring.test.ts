import { expect, test } from 'vitest';

import { fullEditionNames } from '../../dev/panel/editions';
import { collectorOf } from '../../dev/panel/monitoring';
import { readHistory } from '../../src/panel/monitoring/history';
import { readRecording, startRecording } from '../../src/panel/monitoring/recording';
import { replaying } from '../support/panel';
import { expectRecordedShape, recordedRequest, recordings } from '../support/recordings';
import { withSoundClock } from '../support/soundClock';
import { standInForTest } from '../support/standInForTest';

async function replayedPoints(recorded, series) {
  const { start, end } = recorded.request.form;
  const { panel, sent } = replaying([recorded]);
  const { points } = await readHistory(withSoundClock(panel, recorded.edition), series, {
    start: start * 1000,
    end: end * 1000,
  });
  expect(sent).toEqual([recordedRequest(recorded)]);
  return points;
}

test.each([
  ['load', 'load', (row) => ({ load: row.one, cpuLeader: row.cpu_top[0][2] })],
  [
    'cpuAndMemory',
    'cpu(-memory)?',
    (row) => ({
      cpuPct: row.pro,
      memPct: row.mem,
      cpuLeader: row.cpu_top[0][2],
      memoryLeader: row.memory_top[0][2],
    }),
  ],
  ['disk', 'disk', (row) => ({ diskReadBps: row.read_bytes, diskWriteBps: row.write_bytes })],
  // All the recorded traffic was on loopback.
  ['network', 'network', () => ({ netInBps: 0, netOutBps: 0 })],
])('%s comes oldest first, in our units and without command lines', async (series, name, readingsOf) => {
  for (const recorded of recordings('monitoring', `${name}.real`)) {
    const expected = recorded.response.json.map((row) => ({ ...readingsOf(row), time: expect.any(Number) }));
    expect(await replayedPoints(recorded, series)).toEqual(expected.reverse());
  }
});

test('traffic on other interfaces counts, in bytes', async () => {
  const [recorded] = recordings('monitoring', 'network.real');
  const json = recorded.response.json.map((row) => ({ ...row, down: row.down + 2, up: row.up + 3 }));
  const [point] = await replayedPoints({ ...recorded, response: { ...recorded.response, json } }, 'network');
  expect([point.netInBps, point.netOutBps].map(Math.round)).toEqual([2048, 3072]);
});

test.each(recordings('monitoring', 'new-year'))(
  '$edition: rows without a year cross into a new one',
  async (recorded) => {
    const start = recorded.request.form.start * 1000;
    const points = await replayedPoints(recorded, 'network');
    expect(points.map(({ time }) => (time - start) / 60_000)).toEqual([0, 1, 2, 3]);
  },
);

test.each(fullEditionNames)('%s: "off" is a state, and turning on is read back', async (edition) => {
  const [off, turnOn, on] = [
    '(initial|get-off|state.off)',
    '(settings?|switch).on',
    '(settings.get|get-on|state.on)',
  ].map((name) => recordings('monitoring', `${edition}.*${name}$`)[0]);
  expect(await readRecording(replaying([off]).panel)).toEqual({ isOn: false, daysKept: 30 });
  const { panel, sent } = replaying([off, turnOn, on]);
  expect(await startRecording(panel)).toEqual({ verified: true });
  expect(sent[1].params).toEqual({ ...turnOn.request.form, day: '31' });
});

test.each(recordings('monitoring'))('the stand-in answers like $edition $name', async (recorded) => {
  const end = Math.floor(Date.now() / 1000);
  const lastMinutes = recorded.request.form.start && { start: end - 200, end };
  const standIn = await standInForTest(recorded.edition);
  if (recorded.response.json?.status === false) collectorOf(standIn.machine).spans = [];
  await expectRecordedShape(standIn, recorded, lastMinutes);
});
