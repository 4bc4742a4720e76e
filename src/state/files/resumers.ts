import { packing, unpacking } from './archiving';
import { creating, uploading } from './changes';
import { deleting } from './deletions';
import { settingPermissions } from './permissions';
import { emptying, purging, restoring } from './recycleBin';
import { transferring } from './transfers';

export const fileResumers = [
  creating,
  deleting,
  emptying,
  packing,
  purging,
  restoring,
  settingPermissions,
  transferring,
  unpacking,
  uploading,
].map(({ resumer }) => resumer);
