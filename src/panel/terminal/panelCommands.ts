const COMMAND_START = String.raw`(?:^|[;&|(])\s*(?:sudo\s+)?(?:(?:ba)?sh\s+)?`;
/** `bt` also takes the numbers of its menu: 1 restarts, 2 stops and 4 reloads. */
const STOP = String.raw`(?:(?:\S*/)?bt|service\s+bt)\s+(?:restart|reload|stop|[124])\s*(?:$|[;&|)>#]|\d>)`;
const stopsPanelPattern = new RegExp(COMMAND_START + STOP, 'm');

/** The shell runs inside the panel, so it dies with it, before any command can start the panel again. */
export const stopsPanel = (line: string) => stopsPanelPattern.test(line);
