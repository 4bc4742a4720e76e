import type { Resumer } from '../runtime/change';
import { restartResumer } from './servers/restarts';
import { databaseResumers } from './databases/jobs';
import { saveResumer } from './editor/changes';
import { fileResumers } from './files/resumers';
import { siteBackupResumer } from './sites/backupChanges';

export const allResumers = (): Resumer[] => [
  saveResumer,
  restartResumer,
  siteBackupResumer,
  ...databaseResumers,
  ...fileResumers,
];
