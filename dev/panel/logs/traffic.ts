import type { Machine } from '../machine/machine';
import type { Service } from '../machine/services';
import { machineState } from '../machine/state';
import { noise } from '../monitoring/story';
import type { Site } from '../sites/state';
import { readSetting } from '../sites/vhost';
import { isStaticFile, logVisits, visitAt, type Visit } from './visits';

const LONGEST_CATCH_UP_SECONDS = 300;

/** The sites that have visitors, by id. A test that wants its logs to stand still clears it. */
export const trafficOf = machineState(
  () => new Map<number, { visitsPerMinute: number; loggedUntil: number }>(),
);

export function visitsBetween(site: Site, from: number, to: number, visitsPerMinute: number): Visit[] {
  const visits = [];
  for (let time = from + 1; time <= to; time += 1)
    if (noise(time, site.id) < visitsPerMinute / 60) visits.push(visitAt(site, time));
  return visits;
}

/** Writes the visits since a site's log was last read. While its PHP is down, each page gets a 502. */
export function catchUp(machine: Machine, site: Site): void {
  const traffic = trafficOf(machine).get(site.id);
  if (!traffic) return;
  const now = machine.now().toUnixInteger();
  const from = Math.max(traffic.loggedUntil, now - LONGEST_CATCH_UP_SECONDS);
  traffic.loggedUntil = now;
  if (site.status === '0' || !machine.services.nginx.running) return;

  const services: Record<string, Service> = machine.services;
  const visits = visitsBetween(site, from, now, traffic.visitsPerMinute);
  if (services[`php-fpm-${readSetting(machine, site.name, 'php')}`]?.running === false) {
    // An uptime check, so that even a quiet site shows the outage at once.
    visits.push({ time: now, address: '203.0.113.200', request: 'GET /', status: 200 });
    for (const visit of visits) if (!isStaticFile(visit.request)) visit.status = 502;
  }
  logVisits(machine, site, visits);
}
