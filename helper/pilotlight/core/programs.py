"""Runs other programs, without a shell. None outlives its job."""
import os
import signal
import subprocess
from contextlib import suppress
from typing import Any, Callable, Dict, NamedTuple, Optional, Sequence

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job

USUAL_PATH = '/usr/local/sbin:/usr/local/bin:/usr/sbin:/usr/bin:/sbin:/bin'
PR_SET_PDEATHSIG = 1
LONGEST_OUTPUT = 2000


class Finished(NamedTuple):
    status: int
    stdout: bytes
    stderr: bytes

    @property
    def output(self) -> str:
        """The end of what it printed, as text for a message."""
        return (self.stdout + self.stderr).decode(errors='replace').strip()[-LONGEST_OUTPUT:]


def _search_path() -> str:
    return ':'.join(filter(None, [os.environ.get('PATH'), USUAL_PATH]))


def find_program(name: str, *first_in: str) -> str:
    for folder in [*first_in, *_search_path().split(':')]:
        path = os.path.join(folder, name)
        if os.path.isfile(path) and os.access(path, os.X_OK):
            return path
    raise JobError('programMissing', program=name)


def start_program(
    job: Job, argv: Sequence[str], env: Optional[Dict[str, str]] = None, **options: Any
) -> 'subprocess.Popen[bytes]':
    """Takes Popen's options. Cancel kills the program, as does the end of the job or the calling thread."""
    environment = {'PATH': _search_path(), 'LC_ALL': 'C', 'HOME': job.folders.path('/root'), **(env or {})}
    try:
        process = subprocess.Popen(argv, env=environment, preexec_fn=_die_with_parent(), **options)
    except FileNotFoundError:
        raise JobError('programMissing', program=argv[0])
    job.interrupters.append(process.kill)
    job.cleanup.callback(_stop, process)
    job.check_cancelled()
    return process


def run_program(
    job: Job,
    argv: Sequence[str],
    stdin: bytes = b'',
    timeout: Optional[float] = None,
    check: bool = True,
    **options: Any
) -> Finished:
    """Runs a program to its end. With `check`, a status other than 0 is the error `programFailed`."""
    name = os.path.basename(argv[0])
    pipe = subprocess.PIPE
    process = start_program(job, argv, stdin=pipe, stdout=pipe, stderr=pipe, **options)
    try:
        stdout, stderr = process.communicate(stdin, timeout)
    except subprocess.TimeoutExpired:
        _stop(process)
        raise JobError('programTimedOut', program=name)
    job.check_cancelled()
    finished = Finished(process.returncode, stdout, stderr)
    if check and finished.status != 0:
        raise JobError('programFailed', program=name, status=finished.status, output=finished.output)
    return finished


def _stop(process: 'subprocess.Popen[bytes]') -> None:
    process.kill()
    process.wait()
    for stream in (process.stdin, process.stdout, process.stderr):
        if stream:
            with suppress(OSError):
                stream.close()


def _die_with_parent() -> Optional[Callable[[], object]]:
    """Keeps the program of a killed job from working on beside that job's recovery."""
    try:
        import ctypes
    except ImportError:
        # Some of the panel's Pythons are built without it.
        return None
    prctl = ctypes.CDLL(None).prctl
    return lambda: prctl(PR_SET_PDEATHSIG, int(signal.SIGKILL))
