import type { Machine } from './machine';

/** State of an area's own, made for each machine at first use: `const sitesOf = machineState(() => new Rows<Site>())`. */
export function machineState<State extends object>(
  initial: (machine: Machine) => State,
): (machine: Machine) => State {
  const states = new WeakMap<Machine, State>();
  return (machine) => {
    const state = states.get(machine) ?? initial(machine);
    states.set(machine, state);
    return state;
  };
}
