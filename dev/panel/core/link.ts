import { performance } from 'node:perf_hooks';
import { setTimeout } from 'node:timers/promises';

export interface Link {
  /** The round trip. */
  latencyMs: number;
  /** In each direction, shared by all of the panel's connections. */
  bitsPerSecond: number;
  /** Whether each action takes as long as it did on a warm, real panel. */
  panelTime: boolean;
}

export async function pause(ms = 0): Promise<void> {
  if (ms > 0) await setTimeout(ms, undefined, { ref: false });
}

/** One direction of the link. */
export class Wire {
  private freeAt = 0;

  constructor(private readonly link: () => Link) {}

  /** How much fits through in a given time. */
  bytesIn(ms: number): number {
    return (this.link().bitsPerSecond * ms) / 8000;
  }

  /** Waits until these bytes, and all that were given earlier, have left. */
  transmit(bytes: number): Promise<void> {
    const now = performance.now();
    this.freeAt = Math.max(now, this.freeAt) + bytes / this.bytesIn(1);
    return pause(this.freeAt - now);
  }

  travel(): Promise<void> {
    return pause(this.link().latencyMs / 2);
  }
}
