import * as fs from 'node:fs';

import type { RealServer } from './realServer';

interface Daemon {
  /** A shell command that returns once the daemon has started or failed. */
  start: string;
  pidFile: string;
}

/** An init script that works as the panel's do, for a real daemon of the test's server. */
export function writeInitScript({ path }: RealServer, name: string, { start, pidFile }: Daemon) {
  const script = path(`/etc/init.d/${name}`);
  fs.mkdirSync(path('/etc/init.d'), { recursive: true });
  fs.writeFileSync(
    script,
    `#!/bin/sh
start() {
  ${start}
}
stop() {
  [ -f ${pidFile} ] && kill "$(cat ${pidFile})" && while [ -f ${pidFile} ]; do sleep 0.1; done
  return 0
}
case $1 in
  start | stop) $1 ;;
  restart) stop; start ;;
  reload) kill -USR2 "$(cat ${pidFile})" ;;
esac
`,
    { mode: 0o755 },
  );
  return script;
}
