import type { Zone } from 'luxon';

import { msg, t } from '../../locales';
import type { Backup } from '../../panel/backups/backup';
import type { SiteBackup } from '../../panel/backups/siteBackups';
import { exactTime } from '../../utils/times';

/** For use inside a sentence: "the backup of 5 Jan 2027 03:00:02". */
export const nameBackup = ({ madeAt, isSafetyCopy }: Backup, zone?: Zone) =>
  msg(isSafetyCopy ? 'backups.source.safetyCopy' : 'backups.source.backup', {
    time: exactTime(madeAt, zone),
  });

export const describeParts = ({ hasFiles, dumps }: SiteBackup) =>
  t(`backups.parts.${!hasFiles ? 'database' : dumps.length > 0 ? 'both' : 'files'}`);
