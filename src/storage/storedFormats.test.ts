import { expect, test } from 'vitest';

import release100 from '../../test/stored/1.0.0.json';
import { memoryTextStore } from '../../test/support/memoryServices';
import { activityRecords } from './activity';
import { dismissalRecords } from './dismissals';
import { editorSettingsRecords } from './editorSettings';
import { installationRecords } from './installation';
import { serverRecords, statusRecords } from './servers';
import { settingsRecords } from './settings';
import { createStorage } from './storage';
import { historyRecords, keyLoginConsents, savedCommandRecords, textSizeRecords } from './terminal';

const kinds = [
  serverRecords,
  statusRecords,
  settingsRecords,
  activityRecords,
  dismissalRecords,
  installationRecords,
  editorSettingsRecords,
  historyRecords,
  savedCommandRecords,
  keyLoginConsents,
  textSizeRecords,
];

// A release's file is never edited: a new format needs a migration, and a new file beside it.
test.each(Object.entries(release100))('%s, as 1.0.0 stored it, opens whole', async (key, stored) => {
  const [name, ...id] = key.split('/');
  const store = memoryTextStore();
  store.items.set(key, JSON.stringify(stored));
  const records = createStorage(store).open(kinds.find((kind) => kind.name === name));
  await records.loaded;
  expect(records.state.getState()).toMatchObject({ [id.join('/')]: stored.data });
});
