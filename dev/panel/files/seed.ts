import type { Machine } from '../machine/machine';
import { packMembers } from './archiveFormats';
import { drawPicture } from './picture';
import { moveToBin } from './recycleBin';
import { BIN_SWITCH } from './state';

const KB = 1024;
const SITES = '/www/wwwroot';

const frontController = `<?php

declare(strict_types=1);

require __DIR__ . '/vendor/autoload.php';

$settings = parse_ini_file(__DIR__ . '/.env');
$path = parse_url($_SERVER['REQUEST_URI'], PHP_URL_PATH);

if ($settings['MAINTENANCE'] ?? false) {
    http_response_code(503);
    exit('Back in a few minutes.');
}

echo (new App\\Router($settings))->dispatch($path);
`;

const composer = { require: { php: '^8.2' }, autoload: { 'psr-4': { 'App\\': 'src/' } } };
const page = (title: string) => `<!doctype html>\n<title>${title}</title>\n<h1>${title}</h1>\n`;

/** A number stands for that many bytes that are not text. */
const contents: [path: string, content: string | Buffer | number, hoursOld: number][] = [
  ['shop.example.test/assets/app.css', 'body {\n  margin: 0;\n  font-family: system-ui;\n}\n', 73],
  ['shop.example.test/assets/app.js', "document.documentElement.classList.add('ready');\n", 73],
  ['shop.example.test/uploads/banner.jpg', 24 * KB, 50],
  ['shop.example.test/uploads/price list.pdf', 11 * KB, 28],
  ['shop.example.test/uploads/stock.csv', 'sku,count\nA-100,14\nA-101,0\nB-220,37\n', 1],
  ['shop.example.test/.env', 'APP_ENV=production\nDB_NAME=shop_db\nDB_HOST=localhost\nMAINTENANCE=0\n', 129],
  ['shop.example.test/composer.json', `${JSON.stringify(composer, null, 4)}\n`, 129],
  ['shop.example.test/index.php', frontController, 3],
  ['shop.example.test/logo.png', drawPicture(), 630],
  ['shop.example.test/sale.html', page('Winter sale'), 400],
  ['blog.example.test/index.php', frontController, 210],
  ['blog.example.test/robots.txt', 'User-agent: *\nDisallow: /admin/\n', 900],
  ['api.example.test/releases/17/index.php', frontController, 340],
  ['api.example.test/releases/18/index.php', frontController, 20],
  ['docs.example.test/index.html', page('Documentation'), 96],
  ['old.example.test/index.php', frontController, 9100],
  ['wiki.example.test/index.php', frontController, 510],
  ['status.example.test/index.html', page('All systems normal'), 6],
];

export function seedFiles(machine: Machine): void {
  const { disk } = machine;
  const now = machine.now();
  for (const [path, content, hoursOld] of contents) {
    const mtime = now.toUnixInteger() - hoursOld * 3671;
    const bytes = typeof content === 'number' ? Buffer.alloc(content) : content;
    disk.write(`${SITES}/${path}`, bytes, { mtime, mode: path.endsWith('.env') ? 0o600 : 0o644 });
  }
  const release = { 'index.php': Buffer.from(frontController), 'src/Router.php': Buffer.from('<?php\n') };
  disk.write(`${SITES}/shop.example.test/release-41.zip`, packMembers(release, 'zip'), {
    mtime: now.minus({ hours: 132 }).toUnixInteger(),
  });
  disk.link(`${SITES}/api.example.test/current`, 'releases/18');

  for (const { entry } of disk.walk(SITES).reverse()) {
    Object.assign(entry, { owner: 'www', group: 'www' });
    if (entry.kind === 'folder' && entry.children.size > 0)
      entry.mtime = Math.max(...[...entry.children.values()].map(({ mtime }) => mtime));
  }
  disk.write(BIN_SWITCH, 'True');
  moveToBin(machine, `${SITES}/shop.example.test/sale.html`, now.minus({ days: 2 }));

  disk.makeFolder('/root', { mode: 0o700 });
  disk.makeFolder('/tmp', { mode: 0o777 });
  disk.write('/etc/hosts', '127.0.0.1 localhost\n');
}
