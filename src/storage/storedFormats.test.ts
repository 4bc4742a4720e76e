import { expect, test } from 'vitest';

import release100 from '../../test/stored/1.0.0.json';
import release110 from '../../test/stored/1.1.0.json';
import { memoryTextStore } from '../../test/support/memoryServices';
import { activityRecords } from './activity';
import { plainHistoryRecords, plainSavedRecords } from './commands';
import { dismissalRecords } from './dismissals';
import { editorSettingsRecords } from './editorSettings';
import { installationRecords } from './installation';
import { readingRecords } from './readings';
import { serverRecords, statusRecords } from './servers';
import { settingsRecords } from './settings';
import { createStorage } from './storage';
import { keyLoginConsents, textSizeRecords } from './terminal';

const kinds = [
  serverRecords,
  statusRecords,
  ...Object.values(readingRecords),
  settingsRecords,
  activityRecords,
  dismissalRecords,
  installationRecords,
  editorSettingsRecords,
  plainHistoryRecords,
  plainSavedRecords,
  keyLoginConsents,
  textSizeRecords,
];

/** What a record has become, where a migration has changed its shape. */
const migrated = {
  '1.0.0': {
    'activity/s1/a1': {
      id: 's1/a1',
      serverId: 's1',
      title: { text: 'Restart nginx' },
      startedAt: 1799345732000,
      outcome: 'failed',
      summary: { text: 'nginx is not running.' },
    },
  },
};

const storedBy = (release, records) =>
  Object.entries(records).map(([key, stored]) => ({ release, key, stored }));

// A release's file is never edited: a new format needs a migration, and a new file beside it.
test.each([...storedBy('1.0.0', release100), ...storedBy('1.1.0', release110)])(
  '$key, as $release stored it, opens whole',
  async ({ key, release, stored }) => {
    const [name, ...id] = key.split('/');
    const store = memoryTextStore();
    store.items.set(key, JSON.stringify(stored));
    const records = createStorage(store).open(kinds.find((kind) => kind.name === name));
    await records.loaded;
    expect(records.state.getState()).toMatchObject({
      [id.join('/')]: migrated[release]?.[key] ?? stored.data,
    });
  },
);
