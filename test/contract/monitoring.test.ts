import { expect } from 'vitest';

import { collectorOf } from '../../dev/panel/monitoring';
import { allSeries, readHistory } from '../../src/panel/monitoring/history';
import { readRecording, startRecording } from '../../src/panel/monitoring/recording';
import { thinnedStretches } from '../../src/panel/monitoring/trace';
import { serverClock } from '../../src/panel/system/clock';
import { HOUR_MS } from '../../src/utils/durations';
import { contract } from '../support/contract';

const lastDays = (days: number) => ({ start: Date.now() - (24 * days - 1) * HOUR_MS, end: Date.now() });
const seriesCalls = ({ calls }) => calls.filter(({ path }) => path === '/ajax');

contract('monitoring', ({ reads, onStandIn }) => {
  reads("yesterday's points are in order and within the server's day", async (panel) => {
    expect((await readRecording(panel)).isOn).toEqual(expect.any(Boolean));
    for (const series of allSeries) {
      const { range, points } = await readHistory(panel, series, 'yesterday');
      const times = [range.start, ...points.map(({ time }) => time), range.end];
      expect(times).toEqual([...times].sort((a, b) => a - b));
    }
  });

  onStandIn('31 days are asked for one series at a time, and show the one gap', async (panel, standIn) => {
    await serverClock(panel);
    standIn.mostInFlight = 0;
    standIn.link.latencyMs = 20;
    const histories = await Promise.all(allSeries.map((series) => readHistory(panel, series, lastDays(31))));
    expect(standIn.mostInFlight).toBe(1);
    for (const history of histories) {
      expect(history.points.length).toBeGreaterThan(2700);
      expect(thinnedStretches(history, [])).toHaveLength(2);
    }
  });

  onStandIn('series still waiting are dropped when their range is left', async (panel, standIn) => {
    const leaving = new AbortController();
    const leaveAtFirstSeries = ({ path }) => path === '/ajax' && leaving.abort();
    standIn.faults.on(leaveAtFirstSeries, {});
    await Promise.allSettled(allSeries.map((series) => readHistory(panel, series, 'week', leaving.signal)));
    expect(seriesCalls(standIn)).toHaveLength(1);
  });

  onStandIn('40 days are refused before any series is asked for', async (panel, standIn) => {
    await expect(readHistory(panel, 'load', lastDays(40))).rejects.toMatchObject({ code: 'invalid' });
    expect(seriesCalls(standIn)).toEqual([]);
  });

  onStandIn('turning on what is already on leaves its days alone', async (panel, { machine }) => {
    collectorOf(machine).daysKept = 90;
    expect(await startRecording(panel)).toEqual({ verified: true });
    expect(await readRecording(panel)).toEqual({ isOn: true, daysKept: 90 });
  });
});
