import { randomBytes } from 'node:crypto';

import { DEMO_KEY } from '../../demoKey';
import type { BaseEdition } from '../editions';

const FAILURES_TO_LOCK = 20;
const LOCK_MS = 3_600_000;

/** The settings and counters that decide who gets in. */
export class Gate {
  key = DEMO_KEY;
  apiOn = true;
  /** Every caller is taken to come from here, so changing it changes the phone's address. */
  seenAddress = '198.51.100.23';
  whitelist = [this.seenAddress];
  /** The limit on the whole panel, apart from the API's whitelist. */
  panelWideAddresses: string[] | null = null;
  basicAuth = false;
  boundDomain: string | null = null;
  entrance: string | null = '/a1b2c3d4';
  closed = false;
  restarting = false;
  /** How far the server's clock is ahead, in its Date header and everywhere else. */
  clockSkewMs = 0;
  readonly cookieName: string;

  private readonly counters = new Map<string, { failures: number; until: number }>();

  constructor(edition: BaseEdition) {
    this.cookieName = edition === 'aapanel-6.3' ? 'BT_PANEL_6' : randomBytes(16).toString('hex');
  }

  /** Refusals in a row for `seenAddress`. */
  get failures(): number {
    const counter = this.counters.get(this.seenAddress);
    return counter && counter.until > Date.now() ? counter.failures : 0;
  }

  set failures(failures: number) {
    this.counters.set(this.seenAddress, { failures, until: Date.now() + LOCK_MS });
  }

  get lockedOut(): boolean {
    return this.failures >= FAILURES_TO_LOCK;
  }

  set lockedOut(locked: boolean) {
    this.failures = locked ? FAILURES_TO_LOCK : 0;
  }
}
