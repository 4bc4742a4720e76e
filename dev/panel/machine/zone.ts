import { IANAZone } from 'luxon';

const QUARTER_HOUR_MS = 15 * 60_000;

/** Seeding asks for hundreds of offsets, and Intl is slow. Clocks change only on a quarter hour. */
class CachingZone extends IANAZone {
  private readonly offsets = new Map<number, number>();

  override offset(time: number): number {
    const quarter = Math.floor(time / QUARTER_HOUR_MS);
    const offset = this.offsets.get(quarter) ?? super.offset(time);
    this.offsets.set(quarter, offset);
    return offset;
  }
}

const zones: Record<string, CachingZone> = {};

export const zoneNamed = (name: string) => (zones[name] ??= new CachingZone(name));
