import type { Machine } from '../machine/machine';
import { drift, round } from '../machine/readings';
import { noise, storyOf } from './story';

const DAY = 86_400;
const MB = 1024 * 1024;

const bell = (distance: number, width: number) => Math.exp(-((distance / width) ** 2));

export type PastReading = ReturnType<ReturnType<typeof pastReadings>>;

/** What the collector measured at any Unix time: busy afternoons, a backup at 03:00, and the story's events. */
export function pastReadings(machine: Machine) {
  const { profile } = machine;
  const story = storyOf(machine);
  const [crawlAt, saleAt] = [story.crawl.toSeconds(), story.sale.toSeconds()];
  const offsetSeconds = machine.now().offset * 60;

  return (seconds: number) => {
    const hour = ((seconds + offsetSeconds) % DAY) / 3600;
    const rhythm = 1 + 0.45 * Math.cos((2 * Math.PI * (hour - 15.5)) / 24);
    const visitors = rhythm * drift(seconds, 6.3 * DAY, 0.2) + 1.6 * bell(seconds - saleAt, 9000);
    const crawl = bell(seconds - crawlAt, 1100);
    const backup = bell(hour - 3.1, 0.14);
    const jitter = (strand: number, swing: number) =>
      drift(seconds + strand * 999, 7900, swing) * (1 + swing * (noise(seconds, strand) - 0.5));
    const toward = (ceiling: number, usual: number, share: number) =>
      round(usual + (ceiling - usual) * Math.min(1, share));

    return {
      cpuPct: toward(94, Math.min(90, profile.cpuPct * visitors * jitter(1, 0.16)), crawl + 0.2 * backup),
      memoryPct: toward(92, profile.memoryPct * (0.88 + 0.1 * visitors) * jitter(2, 0.01), 0.7 * crawl),
      load: round(profile.load * visitors * jitter(3, 0.22) + profile.cores * (1.1 * crawl + 0.15 * backup)),
      readBps: Math.round(MB * (0.25 * visitors * jitter(4, 0.5) + 4.2 * crawl + 7 * backup)),
      writeBps: Math.round(MB * (0.8 * visitors * jitter(5, 0.3) + 1.1 * crawl + 3.5 * backup)),
      upKBs: round(profile.upKBs * (visitors * jitter(6, 0.25) + 2.4 * crawl)),
      downKBs: round(profile.downKBs * (visitors * jitter(7, 0.25) + 2 * crawl)),
      busiest: backup > 0.3 ? 'gzip' : visitors + crawl > 0.8 ? 'php-fpm' : 'mysqld',
    };
  };
}
