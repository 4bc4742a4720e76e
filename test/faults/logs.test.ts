import { logKinds, readLogPage } from '../../src/panel/logs/logs';
import { readsSurviveFaults } from '../support/faultTable';
import { withSoundClock } from '../support/soundClock';

const subject = { siteName: 'shop.example.test', taskId: 1 };

readsSurviveFaults(
  Object.fromEntries(
    logKinds.map((kind) => [kind, (panel) => readLogPage(withSoundClock(panel), { kind, ...subject })]),
  ),
);
