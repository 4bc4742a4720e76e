import type { DateTime } from 'luxon';

import type { Machine } from '../machine/machine';
import { storyOf } from '../monitoring/story';
import { sitesOf } from '../sites/state';
import { trafficOf, visitsBetween } from './traffic';
import { logVisits, type Visit } from './visits';

export const RUNNING_LOG_PATH = '/www/server/panel/logs/error.log';

const SHOP = 'shop.example.test';

/** The file that the shop's error log points to. */
const CART = `<?php

final class Cart
{
    private array $coupons = [];

    public function applyCoupon(string $code): void
    {
        $this->coupons[] = strtoupper($code);
    }
}
`;

export const PASSWORD_GUESSER = '203.0.113.99';

/** The crawl that the charts show, a fault in the checkout that is still there, and someone guessing passwords. */
function troubleAtTheShop(machine: Machine): Visit[] {
  const now = machine.now().toUnixInteger();
  const crawlStart = storyOf(machine).crawl.toUnixInteger() - 300;
  const crawl = [200, 200, 200, 504, 200, 504, 504, 502, 502, 502].map((status, index) => ({
    time: crawlStart + 47 * index,
    address: '203.0.113.77',
    request: `GET /search?q=linen&page=${4180 + 310 * index}`,
    status,
  }));
  const checkouts = [410, 26].map((secondsAgo) => ({
    time: now - secondsAgo,
    address: '198.51.100.23',
    request: 'POST /checkout',
    status: 500,
  }));
  const guesses = Array.from({ length: 140 }, (_, index) => ({
    time: now - 2 - 4 * index,
    address: PASSWORD_GUESSER,
    request: 'POST /login',
    status: 401,
  }));
  return [...crawl, ...checkouts, ...guesses];
}

function seedSiteLogs(machine: Machine): void {
  const now = machine.now().toUnixInteger();
  for (const site of sitesOf(machine).all) {
    const isShop = site.name === SHOP;
    const visitsPerMinute = isShop ? 12 : 2;
    const usual = site.status === '1' ? visitsBetween(site, now - 600, now, visitsPerMinute) : [];
    const visits = isShop ? [...usual, ...troubleAtTheShop(machine)].sort((a, b) => a.time - b.time) : usual;
    logVisits(machine, site, visits);
    if (isShop) machine.disk.write(`${site.path}/src/Cart.php`, CART, { owner: 'www', group: 'www' });
    trafficOf(machine).set(site.id, { visitsPerMinute, loggedUntil: now });
  }
}

function seedOperations(machine: Machine): void {
  const { at, crawl } = storyOf(machine);
  const logAs = (type: string, chineseType: string) => (time: DateTime, english: string, chinese: string) =>
    machine.log(
      machine.say(type, chineseType),
      machine.say(english, chinese),
      time.plus({ seconds: english.length % 60 }),
    );
  const site = logAs('Site manager', '网站管理');
  const database = logAs('Database manager', '数据库管理');
  const file = logAs('File manager', '文件管理');
  const software = logAs('Software manager', '软件管理');

  for (const { id, name } of sitesOf(machine).all)
    site(at(41 - id, 10, 7 * id), `Successfully added site [${name}]!`, `添加网站[${name}]成功!`);
  for (const days of [22, 15, 8, 1])
    site(at(days, 2, 30), `Backup site [${SHOP}] succeed!`, `备份网站[${SHOP}]成功!`);
  for (const days of [27, 20, 13, 9, 6, 2])
    database(at(days, 11, days), 'Backup database [shop_db] succeed!', '备份数据库[shop_db]成功!');
  site(at(30, 9, 12), 'Site [old.example.test] stopped!', '网站[old.example.test]已被停用!');
  site(
    at(9, 11, 24),
    `Successfully changed PHP Version of site [${SHOP}] to PHP-83`,
    `将网站[${SHOP}]PHP版本切换为[83]!`,
  );

  const restart = '/etc/init.d/php-fpm-83 restart';
  const robots = `/www/wwwroot/${SHOP}/robots.txt`;
  software(crawl.plus({ minutes: 4 }), `Executed successfully [${restart}]!`, `${restart}执行成功`);
  file(crawl.plus({ minutes: 11 }), `Successfully saved file [${robots}]!`, `文件[${robots}]保存成功!`);

  // Other areas seed rows too, and the panel orders them by id.
  machine.operations.all
    .sort((a, b) => a.addtime.localeCompare(b.addtime))
    .forEach((row, index) => (row.id = index + 1));
}

function seedRunningLog(machine: Machine): void {
  const { at, crawl } = storyOf(machine);
  const crash = (time: DateTime, frame: string, error: string) => {
    const heading = `[${machine.localTime(time)}][DEBUG]`;
    const traceback = `Traceback (most recent call last):\n  File "BTPanel/__init__.py", line 2957, in run\n  File ${frame}\n${error}\n`;
    return machine.isBaota
      ? `\x1b[36m${heading}[class/public.py:print_log:712] ${traceback} ERROR\x1b[0m\n`
      : `${heading} - ${traceback}\n`;
  };
  machine.disk.write(
    RUNNING_LOG_PATH,
    crash(
      at(6, 8, 41),
      '"class/http_requests.py", line 96, in post',
      'TimeoutError: The read operation timed out',
    ) + crash(crawl, '"class/db.py", line 214, in add', 'sqlite3.OperationalError: database is locked'),
  );
}

export function seedLogs(machine: Machine): void {
  seedSiteLogs(machine);
  seedOperations(machine);
  seedRunningLog(machine);
}
