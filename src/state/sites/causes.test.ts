import { expect, test } from 'vitest';

import { rewritePath } from '../../../dev/panel/sites/vhost';
import { SHOP } from '../../../test/support/sites';
import { siteScene } from '../../../test/support/siteScene';
import { listApplications } from '../../panel/applications/list';
import { checkSite } from '../../panel/sites/check';
import { causesOf } from './causes';

const INDEX = `/www/wwwroot/${SHOP}/index.php`;

const mishaps = {
  nginx: ({ services }) => services.nginx.crash(),
  php: ({ services }) => services['php-fpm-83'].crash(),
  otherPhp: ({ services }) => services['php-fpm-74'].crash(),
  mysql: ({ services }) => services.mysqld.crash(),
  config: ({ disk }) => disk.write(rewritePath('other.test'), 'nosuch;'),
  bug: ({ disk }) => disk.write(INDEX, "<?php\nthrow new Error('Oops');"),
  query: ({ disk }) => disk.write(INDEX, "<?php\nthrow new PDOException('SQLSTATE[HY000] [2002]');"),
  locked: ({ disk }) => Object.assign(disk.stat(INDEX), { owner: 'root', mode: 0o600 }),
  empty: ({ disk }) => disk.remove(INDEX),
};

test.each([
  [['otherPhp'], 'up', []],
  [['php', 'mysql'], 'down', ['php-fpm-83']],
  [['nginx', 'php'], 'down', ['nginx']],
  [['nginx', 'config'], 'down', ['config', 'nginx']],
  [['config'], 'up', ['config']],
  [['mysql'], 'down', ['mysqld']],
  [['mysql', 'query'], 'down', ['mysqld']],
  [['mysql', 'bug'], 'down', ['php']],
  [['query'], 'down', ['php']],
  [['locked'], 'down', ['denied']],
  [['empty', 'mysql'], 'refusing', ['noDocument']],
])('after %j the site is %s because of %j', async (names, state, expected) => {
  const { machine, panel, site } = await siteScene();
  for (const name of names) mishaps[name](machine);
  const [check, applications] = await Promise.all([checkSite(panel, site), listApplications(panel)]);
  const causes = causesOf(check, site, applications).map((cause) =>
    cause.kind === 'service' ? cause.application.id : cause.kind,
  );
  expect([check.state, causes]).toEqual([state, expected]);
});
