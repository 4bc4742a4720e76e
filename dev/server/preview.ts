import { join } from 'node:path';

import sirv from 'sirv';

import { startRelay } from '../relay/relay';
import { printPageAddresses, startDemoPanels } from './demoPanels';
import { pagePort } from './pagePort';

async function main() {
  // With `dev` each request looks at the disk, so a new build needs no restart.
  const serveFiles = sirv(join(__dirname, '../dist'), {
    dev: true,
    etag: true,
    setHeaders(response, path) {
      const isNamedByContent = /[0-9a-f]{32}/.test(path);
      if (isNamedByContent) response.setHeader('Cache-Control', 'max-age=86400, immutable');
    },
  });
  await startDemoPanels('127.0.0.1');
  await startRelay({ port: pagePort, pagePort, serveFiles });
  printPageAddresses();
}

void main();
