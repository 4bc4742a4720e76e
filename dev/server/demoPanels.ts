import { demoFleet, demoUrl } from '../demo/fleet';
import { stories } from '../demo/stories';
import { DEMO_KEY } from '../demoKey';
import { startStandIn } from '../panel/standIn';
import { DEMO_SSH_PASSWORD } from '../panel/terminal/sshd';
import { pagePort } from './pagePort';

/** Starts the demo fleet and prints how to reach it. The panels end with the process. */
export async function startDemoPanels(host: string) {
  const fleet = demoFleet(pagePort);
  await Promise.all(
    fleet
      .filter(({ offline }) => !offline)
      .map(async (server) => {
        const { machine } = await startStandIn({ ...server, host });
        for (const befall of stories[server.name] ?? []) befall(machine);
      }),
  );

  console.log('\nDemo panels');
  for (const server of fleet) {
    const note = server.offline ? 'offline' : server.edition;
    console.log(`  ${server.name.padEnd(14)}${demoUrl(server, '127.0.0.1').padEnd(25)}${note}`);
  }
  console.log(`  ${'API key'.padEnd(14)}${DEMO_KEY}`);
  console.log(`  ${'SSH login'.padEnd(14)}root, ${DEMO_SSH_PASSWORD}\n`);
}

export function printPageAddresses() {
  console.log(`With the demo fleet  http://localhost:${pagePort}`);
  console.log(`As a new install     http://localhost:${pagePort}/?fresh\n`);
}
