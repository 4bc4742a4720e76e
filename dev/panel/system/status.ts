import { editions } from '../editions';
import type { Machine } from '../machine/machine';
import { readingsAt } from '../machine/readings';
import { describeVolume } from './volumes';

const PACKET_BYTES = 900;

const readingsOf = (machine: Machine) => readingsAt(machine.profile, machine.now().toSeconds());

export const uptimeOf = (machine: Machine) => machine.now().diff(machine.bootedAt);

function uptimeText(machine: Machine): string {
  const { days, hours, minutes } = uptimeOf(machine).shiftTo('days', 'hours', 'minutes', 'seconds');
  if (machine.edition === 'aapanel-6.3') return `${days} d ${hours} hrs ${minutes} min`;
  if (!machine.isBaota) return `${days} Day(s)`;
  if (days > 0) return `${days}天`;
  return hours > 0 ? `${hours}小时` : `${minutes}分钟`;
}

function memory(machine: Machine) {
  const memTotal = machine.profile.memoryMB;
  const memRealUsed = Math.round((memTotal * readingsOf(machine).memoryPct) / 100);
  const available = memTotal - memRealUsed;
  const memCached = Math.round(available * 0.55);
  const memBuffers = Math.round(available * 0.04);
  const memFree = available - memCached - memBuffers;
  return {
    memTotal,
    memFree,
    memBuffers,
    memCached,
    memRealUsed,
    ...(machine.isBaota && { memAvailable: available }),
  };
}

export function loadAverage(machine: Machine) {
  const { load1, load5, load15 } = readingsOf(machine);
  const max = machine.profile.cores * 2;
  return { one: load1, five: load5, fifteen: load15, max, limit: max, safe: max * 0.75 };
}

function traffic(machine: Machine) {
  const { upKBs, downKBs } = readingsOf(machine);
  const sinceBoot = (typicalKBs: number) => Math.round(typicalKBs * 1024 * uptimeOf(machine).as('seconds'));
  const upTotal = sinceBoot(machine.profile.upKBs);
  const downTotal = sinceBoot(machine.profile.downKBs);
  const packets = (bytes: number) => Math.round(bytes / PACKET_BYTES);
  return {
    upTotal,
    downTotal,
    up: upKBs,
    down: downKBs,
    downPackets: packets(downTotal),
    upPackets: packets(upTotal),
  };
}

export function systemTotal(machine: Machine) {
  return {
    ...memory(machine),
    cpuNum: machine.profile.cores,
    cpuRealUsed: readingsOf(machine).cpuPct,
    time: uptimeText(machine),
    system: editions[machine.edition].system,
    isuser: 0,
    isport: false,
    version: machine.version,
  };
}

export function network(machine: Machine) {
  const { edition, profile } = machine;
  const { cpuPct } = readingsOf(machine);
  const counters = traffic(machine);
  const status = {
    ...counters,
    cpu: [cpuPct, profile.cores, Array(profile.cores).fill(cpuPct), 'AMD EPYC * 1', profile.cores, 1],
    load: loadAverage(machine),
    mem: memory(machine),
    version: machine.version,
    disk: profile.disks.map((volume, index) => describeVolume(volume, index, edition)),
  };
  if (edition === 'aapanel-6.3') return status;
  return {
    network: { lo: { ...counters, up: 0, down: 0 } },
    ...status,
    title: machine.say('aaPanel Linux panel', '宝塔Linux面板'),
    time: uptimeText(machine),
    site_total: machine.rows('sites').length,
    ftp_total: machine.rows('ftps').length,
    database_total: machine.rows('databases').length,
    system: editions[edition].system,
    installed: true,
  };
}
