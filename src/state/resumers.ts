import type { Resumer } from '../runtime/change';
import { databaseResumers } from './databases/jobs';
import { archiverResumer } from './files/archiving';
import { siteBackupResumer } from './sites/backupChanges';

export const allResumers = (): Resumer[] => [siteBackupResumer, ...databaseResumers, archiverResumer];
