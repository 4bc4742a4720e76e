import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

export interface Link {
  /** The round trip. */
  latencyMs: number;
  /** In each direction, shared by all of the panel's connections. */
  bitsPerSecond: number;
  /** Whether each action takes as long as it did on a warm, real panel. */
  panelTime: boolean;
  /** Every connection breaks each time that this much more has passed in one direction. */
  dropsEveryBytes?: number;
}

export async function pause(ms = 0): Promise<void> {
  if (ms > 0) await setTimeout(ms, undefined, { ref: false });
}

/** One direction of the link. */
export class Wire {
  private freeAt = 0;
  private bytesSinceDrop = 0;

  constructor(
    private readonly link: () => Link,
    private readonly drop: () => void,
  ) {}

  /** How much fits through in a given time. */
  bytesIn(ms: number): number {
    return (this.link().bitsPerSecond * ms) / 8000;
  }

  get bytesUntilDrop(): number {
    return Math.max(0, (this.link().dropsEveryBytes ?? Infinity) - this.bytesSinceDrop);
  }

  /** Waits until these bytes, and all that were given earlier, have left. */
  transmit(bytes: number): Promise<void> {
    if (bytes > this.bytesUntilDrop) {
      this.bytesSinceDrop = 0;
      this.drop();
    } else if (this.link().dropsEveryBytes) this.bytesSinceDrop += bytes;
    const now = performance.now();
    this.freeAt = Math.max(now, this.freeAt) + bytes / this.bytesIn(1);
    return pause(this.freeAt - now);
  }

  travel(): Promise<void> {
    return pause(this.link().latencyMs / 2);
  }
}
