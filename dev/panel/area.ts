import type { Call } from './core/call';
import type { Refusal } from './core/gatekeeper';
import type { PanelSocket } from './core/panelSocket';
import type { BaseEdition } from './editions';
import type { JobHandler } from './helper/job';
import type { Machine } from './machine/machine';

/** What one part of the panel adds to the stand-in. List it in areas.ts. */
export interface Area {
  /** Keyed like `/site?action=AddSite` or `/download`. Routes under `/v2` exist on aaPanel 8 only. */
  routes?: Record<string, Handler>;
  /** Routes that answer without a signature. */
  unsignedRoutes?: Record<string, Handler>;
  /** A warm panel's recorded times, by route or by action. */
  answerMs?: Record<string, AnswerMs>;
  /** What `getData` and `setPs` reach, by the `table` parameter. */
  tables?: Record<string, Table>;
  /** WebSocket handlers, by path. */
  sockets?: Record<string, SocketHandler>;
  /** What the helper's jobs do, by name, such as `files.rename`. */
  jobs?: Record<string, JobHandler>;
  /** Adds the demo data. Areas are seeded in the order of areas.ts. */
  seed?(machine: Machine): void;
}

/**
 * Returns, or resolves to, a `RawReply` or any value to send as JSON. Areas may share a route:
 * `undefined` leaves the call to the next area, and after the last one the route counts as unknown.
 */
export type Handler = (call: Call, machine: Machine) => unknown;

/** The socket opens even when the gate refuses, since the panels send that refusal as a frame. */
export type SocketHandler = (
  socket: PanelSocket,
  call: Call,
  machine: Machine,
  refusal: Refusal | null,
) => void;

export type AnswerMs = number | Record<BaseEdition, number> | ((call: Call, machine: Machine) => number);

export interface Row {
  id: number;
  name?: string;
  /** The note, as plain text. `getData` escapes it. */
  ps?: string;
}

export interface Table<Stored extends Row = Row> {
  /** The stored rows themselves, in any order, since `setPs` changes one in place. */
  rows(machine: Machine): Stored[];
  /** The test that a call's rows must pass. By default, `search` is looked for in `name` and `ps`. */
  filter?(call: Call, machine: Machine): RowTest<Stored>['passes'];
  /** The row as this edition sends it. By default, as stored. */
  present?(row: Stored, machine: Machine, call: Call): object;
  answerMs?: AnswerMs;
}

/** A method, so that a table of any row type fits `Table`. */
interface RowTest<Stored> {
  passes(row: Stored): boolean;
}

/** Infers the row type for `filter` and `present` from `rows`. */
export const table = <Stored extends Row>(definition: Table<Stored>): Table => definition;
