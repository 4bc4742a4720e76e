import type { Resumer } from '../runtime/change';
import { databaseResumers } from './databases/jobs';
import { archiverResumer } from './files/archiving';
import { siteBackupResumer } from './sites/backupChanges';

/** A function, so that the areas' code loads only when a job has to be resumed. */
export const allResumers = (): Resumer[] => [siteBackupResumer, ...databaseResumers, archiverResumer];
