import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';

/** The recycle bin is on while this file exists. */
export const BIN_SWITCH = '/www/server/panel/data/recycle_bin.pl';

export const hasRecycleBin = ({ disk }: Machine) => disk.exists(BIN_SWITCH);

/** By the path of the zip. */
export const zipPasswordsOf = machineState(() => new Map<string, string>());
