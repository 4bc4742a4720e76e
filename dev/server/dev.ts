import { spawn } from 'node:child_process';
import { dirname } from 'node:path';

import { startRelay } from '../relay/relay';
import { printPageAddresses, startDemoPanels } from './demoPanels';
import { pagePort } from './pagePort';

async function main() {
  // A phone reaches the panels over the local network, as it does Metro.
  await startDemoPanels('0.0.0.0');
  const relay = await startRelay({ port: pagePort + 9, pagePort });
  printPageAddresses();

  const expo = [require.resolve('expo/bin/cli'), 'start', '--port', `${pagePort}`, ...process.argv.slice(2)];
  const metro = spawn(process.execPath, expo, {
    cwd: dirname(__dirname),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_RELAY_PORT: `${relay.port}` },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
  metro.on('exit', (code) => process.exit(code ?? 0));
}

void main();
