"""Runs a service's init script, and watches what becomes of the service. It never ends a process."""
import os
import re
import subprocess
import tempfile
import time
from contextlib import suppress
from typing import List, NamedTuple, Optional

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.programs import LONGEST_OUTPUT, USUAL_PATH

# How long each state must last to be believed. A daemon has no pid file for a moment as it forks.
SETTLE_SECONDS = {'running': 1.5, 'exited': 3, 'refused': 0, 'unchanged': 60}
LONGEST_START_SECONDS = 300


class Instance(NamedTuple):
    pid: int
    # When it wrote its pid file, which it does each time that it loads its config.
    loaded_at: float


class Outcome(NamedTuple):
    # A key of SETTLE_SECONDS, or `starting`.
    state: str
    output: str


class Service:
    def __init__(self, job: Job, params: Json) -> None:
        self._job = job
        self._script = job.folders.path('/etc/init.d/' + os.path.basename(params['id']))
        self._pid_file: str = params['pidFile']
        self._process_pattern: str = params['processPattern']
        if not os.access(self._script, os.X_OK):
            raise JobError('programMissing', program=self._script)

    def instance(self) -> Optional[Instance]:
        with suppress(OSError, ValueError), open(self._pid_file) as file:
            pid = int(file.read())
            name, state = _status_of(str(pid))[:2]
            # After a crash, the pid file can name some other process.
            if state != 'Z' and re.search(self._process_pattern, name):
                return Instance(pid, os.fstat(file.fileno()).st_mtime)
        return None

    def control(self, command: str) -> Outcome:
        before = self.instance()
        # A daemon inherits its output, so a pipe would never close.
        with tempfile.TemporaryFile(dir=self._job.folders.run) as output:
            script = subprocess.Popen(
                [self._script, command],
                env={'PATH': USUAL_PATH, 'HOME': self._job.folders.path('/root')},
                stdin=subprocess.DEVNULL,
                stdout=output,
                stderr=output,
                start_new_session=True,
                # With ours, every file that PHP made would be private.
                preexec_fn=lambda: os.umask(0o022),
            )
            state = self._watch(script, before)
            printed = os.pread(output.fileno(), LONGEST_OUTPUT, 0)
        return Outcome(state, printed.decode(errors='replace').strip())

    def _watch(self, script: 'subprocess.Popen[bytes]', before: Optional[Instance]) -> str:
        started_at = changed_at = time.monotonic()
        last = None
        while time.monotonic() - started_at < LONGEST_START_SECONDS:
            time.sleep(0.1)
            instance = self.instance()
            state = _state_of(script, before, instance)
            if (state, instance) != last:
                last, changed_at = (state, instance), time.monotonic()
            elif time.monotonic() - changed_at >= SETTLE_SECONDS.get(state, LONGEST_START_SECONDS):
                return state
        return 'starting'


def _state_of(script: 'subprocess.Popen[bytes]', before: Optional[Instance], now: Optional[Instance]) -> str:
    if script.poll() is None:
        return 'starting'
    if now is None:
        # MySQL writes its pid file only after it has recovered its tables, and its script can give up first.
        return 'starting' if _has_processes(session=script.pid) else 'exited'
    if now == before:
        return 'refused' if script.returncode else 'unchanged'
    return 'running'


def _status_of(pid: str) -> List[str]:
    """Its name, state, parent, group and session; nothing once it has gone."""
    with suppress(OSError), open(f'/proc/{pid}/stat', errors='replace') as file:
        name, _, rest = file.read().partition('(')[2].rpartition(')')
        return [name, *rest.split()[:4]]
    return []


def _has_processes(session: int) -> bool:
    statuses = (_status_of(pid) for pid in os.listdir('/proc') if pid.isdigit())
    return any(status[4:] == [str(session)] and status[1] != 'Z' for status in statuses)
