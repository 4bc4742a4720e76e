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

  // Offline, Expo also leaves out the user's login, which Expo Go on an iPhone asks for.
  const offline = process.argv.includes('--online') ? '0' : '1';
  const options = process.argv.slice(2).filter((option) => option !== '--online');
  const expo = [require.resolve('expo/bin/cli'), 'start', '--port', `${pagePort}`, ...options];
  const metro = spawn(process.execPath, expo, {
    cwd: dirname(__dirname),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: offline, EXPO_PUBLIC_RELAY_PORT: `${relay.port}` },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
  metro.on('exit', (code) => process.exit(code ?? 0));
}

void main();
