import type { StandInOptions } from '../panel/standIn';

interface DemoServer extends Omit<StandInOptions, 'port' | 'host'> {
  name: string;
  pin?: string;
  /** Nothing listens on its port. */
  offline?: true;
}

const servers: DemoServer[] = [
  {
    name: 'Shop',
    edition: 'aapanel-8.29',
    profile: {
      hostName: 'shop',
      memoryPct: 61,
      disks: [
        { path: '/', sizeGB: 160, usedPct: 48 },
        { path: '/data', sizeGB: 500, usedPct: 31 },
      ],
    },
  },
  {
    name: 'Client sites',
    edition: 'baota-11.8',
    certificate: 'self-signed',
    pin: '3accf8002f272d12ef1e861101fcf1fdb2759a8d6b421ef4a9f3df9314f9bc69',
    profile: {
      hostName: 'clients',
      address: '203.0.113.17',
      uptimeDays: 212.6,
      cpuPct: 9,
      memoryPct: 44,
      load: 0.3,
      disks: [{ path: '/', sizeGB: 80, usedPct: 93 }],
    },
  },
  { name: 'Staging', edition: 'aapanel-8.29', offline: true },
  {
    name: 'Mail',
    edition: 'aapanel-6.8',
    profile: {
      hostName: 'mail',
      address: '203.0.113.31',
      cores: 2,
      memoryMB: 3904,
      uptimeDays: 96.1,
      cpuPct: 3,
      memoryPct: 29,
      load: 0.05,
      disks: [{ path: '/', sizeGB: 40, usedPct: 35 }],
    },
  },
  {
    name: 'Legacy',
    edition: 'aapanel-6.3',
    profile: {
      hostName: 'legacy',
      address: '203.0.113.58',
      cores: 1,
      memoryMB: 1984,
      uptimeDays: 704.8,
      cpuPct: 12,
      memoryPct: 72,
      load: 0.2,
      disks: [{ path: '/', sizeGB: 25, usedPct: 67 }],
    },
  },
];

/** The panels' ports follow the page's, so that several copies can run on one computer. */
export const demoFleet = (pagePort: number) =>
  servers.map((server, index) => ({ ...server, port: pagePort + 10 + index }));

export const demoUrl = ({ certificate, port }: DemoServer & { port: number }, host: string) =>
  `${certificate ? 'https' : 'http'}://${host}:${port}`;
