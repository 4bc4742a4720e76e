import type { Resumer } from '../runtime/change';
import { restartResumer } from './servers/restarts';
import { databaseResumers } from './databases/jobs';
import { archiverResumer } from './files/archiving';
import { siteBackupResumer } from './sites/backupChanges';

export const allResumers = (): Resumer[] => [
  restartResumer,
  siteBackupResumer,
  ...databaseResumers,
  archiverResumer,
];
