import type { Resumer } from '../runtime/change';
import { configApplyResumer } from './applications/configChanges';
import { restartResumer } from './servers/restarts';
import { siteBackupResumer } from './backups/siteBackup';
import { siteRestoreResumer } from './backups/siteRestore';
import { databaseBackupResumer } from './databases/backup';
import { databaseRestoreResumer } from './databases/restore';
import { saveResumer } from './editor/changes';
import { fileResumers } from './files/resumers';
import { siteDeletionResumer } from './sites/changes';

export const allResumers = (): Resumer[] => [
  configApplyResumer,
  siteDeletionResumer,
  saveResumer,
  restartResumer,
  siteBackupResumer,
  siteRestoreResumer,
  databaseBackupResumer,
  databaseRestoreResumer,
  ...fileResumers,
];
