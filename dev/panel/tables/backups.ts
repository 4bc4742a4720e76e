import { table } from '../area';
import { perEdition } from '../editions';

export const backupTable = table({
  rows: (machine) => machine.backups.all,
  filter(call) {
    const owner = call.get('search');
    if (!owner) return () => true;
    const type = Number(call.need('type'));
    return (backup) => backup.pid === Number(owner) && backup.type === type;
  },
  present({ id, pid, name, filename, addtime, ps, cron_id = 0 }, { disk, isBaota }) {
    const exists = disk.exists(filename);
    const row = { id, pid, name, filename, addtime, size: disk.size(filename), ps, local: filename };
    // On aaPanel, 1 means that the file is gone.
    if (!isBaota) return { ...row, localexist: Number(!exists) };
    return {
      ...row,
      ps: exists ? ps : '备份文件不存在！',
      cron_id,
      localexist: Number(exists),
      backup_status: 0,
    };
  },
  answerMs: perEdition(31, 56, 13),
});
