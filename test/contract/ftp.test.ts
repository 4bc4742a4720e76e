import { expect } from 'vitest';

import { addFtpAccount, ftpAccountsOf } from '../../dev/panel/ftp/accounts';
import { testPasswords } from '../../dev/testLogins';
import type { Panel } from '../../src/panel/client/panel';
import { deletion } from '../../src/state/files/deletions';
import { listAllFtpAccounts, listFtpAccounts, readFtpLogin } from '../../src/panel/ftp/accounts';
import { editFtpAccount } from '../../src/panel/ftp/edit';
import { createFtpAccount, deleteFtpAccount, setFtpEnabled } from '../../src/panel/ftp/manage';
import { contract } from '../support/contract';
import { watchedJob } from '../support/panel';

const named = async (panel: Panel, name: string) =>
  (await listAllFtpAccounts(panel)).find(({ username }) => username === name)!;

const input = { username: 'deploy', password: testPasswords.ftp, path: '/www/wwwroot/deploy', note: '' };

contract('ftp', ({ reads, writes, onStandIn }) => {
  reads('the first page starts the whole list, and neither holds a password', async (panel) => {
    const [page, all] = [await listFtpAccounts(panel, 1), await listAllFtpAccounts(panel)];
    expect(page).toMatchObject({ rows: all.slice(0, 20), total: all.length });
    expect(all.flatMap(Object.keys)).not.toContain('password');
  });

  writes('an account is created, edited, disabled and deleted', async (panel, username) => {
    const path = `/www/wwwroot/${username}`;
    const password = `${crypto.randomUUID()} <it's> &amp;`;
    const created = await createFtpAccount(panel, {
      username,
      password: crypto.randomUUID(),
      path,
      note: '',
    });
    const account = await named(panel, username);
    try {
      expect([created, account]).toMatchObject([
        { verified: true },
        { path, note: '', enabled: true, siteId: null },
      ]);
      const edited = { username, path: `${path}/new`, note: 'R&D <x>' };
      expect(await editFtpAccount(panel, account, { ...edited, password })).toEqual({ verified: true });
      expect(await setFtpEnabled(panel, account, false)).toEqual({ verified: true });
      expect(await named(panel, username)).toMatchObject({ ...edited, enabled: false });
      expect(await readFtpLogin(panel, account.id)).toEqual({ password, port: expect.any(Number) });
    } finally {
      expect(await deleteFtpAccount(panel, account)).toEqual({ verified: true });
      await deletion([{ path, isDir: true }], false).run(panel, watchedJob());
    }
  });

  onStandIn('a new account can be linked to a site', async (panel) => {
    await createFtpAccount(panel, input, 2);
    expect((await named(panel, 'deploy')).siteId).toBe(2);
  });

  onStandIn(
    'a taken name, a file and a link into the system are refused unsent',
    async (panel, { machine, calls }) => {
      machine.disk.write('/www/wwwroot/notes.txt', '');
      machine.disk.link('/www/wwwroot/settings', '../../etc');
      const create = (fields: object) => createFtpAccount(panel, { ...input, ...fields });
      await expect(create({ username: 'shop_ftp' })).rejects.toThrow('already');
      await expect(create({ path: '/www/wwwroot/notes.txt' })).rejects.toThrow('not a folder');
      await expect(create({ path: '/www/wwwroot/settings' })).rejects.toThrow('the system');
      expect(calls.map(({ action }) => action)).not.toContain('AddUser');
    },
  );

  onStandIn('a new path leaves the password as it was', async (panel, { machine }) => {
    addFtpAccount(machine, { name: 'deploy', password: 'a<b>&amp;c d', path: input.path });
    await editFtpAccount(panel, await named(panel, 'deploy'), {
      ...input,
      password: '',
      path: '/srv/deploy',
    });
    expect(ftpAccountsOf(machine).all.at(-1)).toMatchObject({
      path: '/srv/deploy',
      loginPassword: 'a<b>&amp;c d',
    });
  });

  onStandIn('an edit that fails midway says what was saved', async (panel, { faults }) => {
    const account = await named(panel, 'shop_ftp');
    faults.on('setPs', 'refuse');
    const edit = editFtpAccount(panel, account, { ...account, password: input.password, note: 'New' });
    await expect(edit).rejects.toThrow('The new password was saved');
  });
});

contract(
  'ftp paths',
  ({ onStandIn }) => {
    onStandIn(
      'a move is refused while it would pass the password through a shell',
      async (panel, { machine }) => {
        addFtpAccount(machine, { name: 'deploy', password: 'Passw"0rd12', path: input.path });
        const account = await named(panel, 'deploy');
        const moved = { ...input, path: '/srv/deploy' };
        await expect(editFtpAccount(panel, account, { ...moved, password: '' })).rejects.toThrow(
          'new password too',
        );
        expect(await editFtpAccount(panel, account, moved)).toEqual({ verified: true });
      },
    );
  },
  ['baota-11.7'],
);
