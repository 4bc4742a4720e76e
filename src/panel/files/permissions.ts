import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { statPath, type FileEntry } from './listing';
import { sentPath } from './paths';
import { permissionsRule, quotedRule, type Permissions } from './rules';
import { recheck } from './selection';

export async function setPermissions(panel: Panel, entry: FileEntry, input: Permissions) {
  const { perms, owner, isRecursive } = parseOrThrow(permissionsRule, input);
  const { name, path, linkTarget } = entry;
  if (linkTarget !== null) throw new PanelError('invalid', msg('files.permissions.ofLink', { name }));
  const filename = sentPath(panel.edition, parseOrThrow(quotedRule, path));
  const { found } = await recheck(panel, [entry]);
  // The panel runs `chown user:user`, which would also replace the group. With no user, that changes nothing.
  const user = owner === found.get(name)?.owner && !isRecursive ? '' : owner;
  const holds = (now?: FileEntry | null) => now?.perms === perms && now.owner === owner;

  const params = { filename, user, access: perms, all: isRecursive ? 'True' : 'False' };
  return writeAndVerify({
    send: () => panel.write('/files?action=SetFileAccess', params, isRecursive ? { pace: 'long' } : {}),
    readBack: async () => holds(await statPath(panel, path)),
    heldBefore: holds(found.get(name)),
    noEffect: msg('files.permissions.noEffect', { owner }),
  });
}
