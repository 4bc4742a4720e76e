"""Tests the config of the panel's nginx or Apache, and makes the running server take it."""
import os
import re
import resource
import signal
import time
from contextlib import suppress
from typing import List, NamedTuple, Optional, Set

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.programs import run_program

TEST_SECONDS = 60
RELOAD_SECONDS = 30
OPEN_FILES = 65535
LITESPEED = '/usr/local/lsws/bin/lswsctrl'

NGINX_FAULT = r'\[(?:emerg|alert|crit)\] (?:\d+#\d+: )?(?P<reason>.*?)(?: in (?P<file>/.*):(?P<line>\d+))?$'
# An included file's fault comes last, after the places that include it.
APACHE_FAULT = r'(?s).*Syntax error on line (?P<line>\d+) of (?P<file>/[^\n]*?):\s+(?P<reason>[^\n]*)'


class WebServer(NamedTuple):
    name: str
    test_argv: List[str]
    fault_pattern: str
    pid_file: str
    reload_signal: int


def installed(job: Job) -> List[WebServer]:
    nginx, apache = job.folders.path('/www/server/nginx'), job.folders.path('/www/server/apache')
    nginx_argv = [f'{nginx}/sbin/nginx', '-t', '-c', f'{nginx}/conf/nginx.conf']
    apache_argv = [f'{apache}/bin/apachectl', '-t']
    known = [
        WebServer('nginx', nginx_argv, NGINX_FAULT, f'{nginx}/logs/nginx.pid', signal.SIGHUP),
        WebServer('Apache', apache_argv, APACHE_FAULT, f'{apache}/logs/httpd.pid', signal.SIGUSR1),
    ]
    return [server for server in known if os.path.exists(server.test_argv[0])]


def vhost_folder(job: Job) -> str:
    """The folder under the panel's `vhost` that is in use."""
    others = ['openlitespeed'] if os.path.exists(job.folders.path(LITESPEED)) else []
    return next(iter([server.name.lower() for server in installed(job)] + others), 'nginx')


def test(job: Job, options: Optional[Json] = None) -> Optional[Json]:
    """The first fault, as `{program, reason, file, line}`; None if the config loads."""
    _allow_many_logs()
    for server in installed(job):
        finished = run_program(job, server.test_argv, timeout=TEST_SECONDS, check=False)
        if finished.status != 0:
            found = re.search(server.fault_pattern, os.fsdecode(finished.stderr), re.MULTILINE)
            place = found.groupdict() if found else {}
            return {
                'program': server.name,
                'reason': place.get('reason') or finished.output,
                'file': place.get('file') and os.path.realpath(place['file']),
                'line': place.get('line') and int(place['line']),
            }
    return None


def apply(job: Job, options: Optional[Json] = None) -> bool:
    """Reloads a config that has passed `test`, and waits for new workers. False if no server is running."""
    return any([*(_reload(job, server) for server in installed(job)), _reload_litespeed(job)])


def _reload_litespeed(job: Job) -> bool:
    """Untested, as by the panel. The command starts no server that is stopped."""
    argv = [job.folders.path(LITESPEED), 'reload']
    is_in_use = vhost_folder(job) == 'openlitespeed'
    return is_in_use and run_program(job, argv, timeout=RELOAD_SECONDS, check=False).status == 0


def _allow_many_logs() -> None:
    """The test opens every site's logs."""
    soft, hard = resource.getrlimit(resource.RLIMIT_NOFILE)
    with suppress(OSError, ValueError):
        resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft, min(hard, OPEN_FILES)), hard))


def _read(path: str, offset: int = 0) -> str:
    with suppress(OSError), open(path, 'rb') as file:
        file.seek(offset)
        return os.fsdecode(file.read(1024 * 1024))
    return ''


def _master_pid(server: WebServer) -> Optional[int]:
    pid = _read(server.pid_file).strip()
    # After a crash, the pid file can name some other process.
    is_alive = pid.isdigit() and re.search(r'\((nginx|httpd|apache2)\) [^Z]', _read(f'/proc/{pid}/stat'))
    return int(pid) if is_alive else None


def _workers(master: int) -> Set[str]:
    def parent_of(pid: str) -> List[str]:
        return _read(f'/proc/{pid}/stat').rpartition(')')[2].split()[1:2]

    return {pid for pid in os.listdir('/proc') if pid.isdigit() and parent_of(pid) == [str(master)]}


def _start_apache(job: Job, server: WebServer) -> None:
    """Its old workers can hold the ports for a moment."""
    with suppress(FileNotFoundError):
        os.unlink(server.pid_file)
    # With ours, every file that Apache made would be private.
    job.cleanup.callback(os.umask, os.umask(0o022))
    for _ in range(10):
        if run_program(job, [server.test_argv[0], '-k', 'start'], timeout=30, check=False).status == 0:
            return
        time.sleep(0.5)


def _reload(job: Job, server: WebServer) -> bool:
    """A config can pass the test and still not load, as when its port is taken."""
    master = _master_pid(server)
    if master is None:
        return False
    # Both servers point their standard error at their main error log.
    log = os.path.realpath(f'/proc/{master}/fd/2')
    log = log if os.path.isfile(log) else os.devnull
    logged, old_workers = os.path.getsize(log), _workers(master)
    os.kill(master, server.reload_signal)

    deadline = time.monotonic() + RELOAD_SECONDS
    while True:
        time.sleep(0.02)
        news = _read(log, logged)
        refusal = re.search(rf'\[emerg\] {master}#\d+: (.*)', news)
        if not refusal and _workers(master) - old_workers:
            return True
        has_exited = not re.search(r'\) [^Z]', _read(f'/proc/{master}/stat'))
        if has_exited and server.name == 'Apache':
            # By the job's end, its caller has put the old config back.
            job.cleanup.callback(_start_apache, job, server)
        if refusal or has_exited or time.monotonic() > deadline:
            reason = refusal.group(1) if refusal else news.strip()[-500:]
            raise JobError('reloadFailed', program=server.name, reason=reason)
