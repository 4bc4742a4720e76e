import { collectorOf, isCollecting } from '../../dev/panel/monitoring';
import { monitoringStart } from '../../src/state/monitoring/changes';
import { allSeries, readHistory } from '../../src/panel/monitoring/history';
import { readRecording } from '../../src/panel/monitoring/recording';
import { readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { withSoundClock } from '../support/soundClock';

writesSurviveFaults([
  {
    name: 'turn monitoring on',
    call: ({ action, params }) => action === 'SetControl' && params.type === '1',
    change({ standIn }) {
      collectorOf(standIn.machine).spans = [];
      return monitoringStart();
    },
    tookEffect: ({ machine }) => isCollecting(machine),
  },
]);

readsSurviveFaults({
  readRecording,
  ...Object.fromEntries(
    allSeries.map((series) => [series, (panel) => readHistory(withSoundClock(panel), series, 'today')]),
  ),
});
