"""Reloads a site's PHP, whose caches would otherwise go on serving the files that were replaced."""
import os
import re
import signal
from contextlib import suppress
from typing import Optional

from pilotlight.core.errors import JobError
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder

MOST_POLLS = 300


def reload_php(job: Job, site_name: str) -> bool:
    """False only if it was running and has not come back."""
    _restart_lsphp(job)
    pid_file = os.path.join(job.folders.server, 'php', _version(job, site_name), 'var/run/php-fpm.pid')
    pid = _running_pid(pid_file)
    if pid is None:
        return True
    written_at = os.stat(pid_file).st_mtime_ns
    os.kill(pid, signal.SIGUSR2)
    for _ in range(MOST_POLLS):
        with suppress(FileNotFoundError):
            if os.stat(pid_file).st_mtime_ns != written_at and _running_pid(pid_file):
                return True
        job.sleep(0.02)
    return False


def _restart_lsphp(job: Job) -> None:
    """OpenLiteSpeed, where it is installed, restarts its PHP once this file is touched."""
    with suppress(OSError, JobError), open_folder(job.folders.path('/usr/local/lsws/admin/tmp')) as folder:
        with open(folder.open_fd('.lsphp_restart.txt', os.O_WRONLY | os.O_CREAT), 'wb') as marker:
            os.utime(marker.fileno())


def _version(job: Job, site_name: str) -> str:
    for server in ('nginx', 'apache'):
        config = _read(os.path.join(job.folders.panel, 'vhost', server, site_name + '.conf'))
        found = re.search(r'^[^#\n]*(?:enable-php|php-cgi)-(\d+)', config, re.MULTILINE)
        if found:
            return found.group(1)
    return ''


def _running_pid(pid_file: str) -> Optional[int]:
    pid = _read(pid_file).strip()
    return int(pid) if pid.isdigit() and _read(f'/proc/{pid}/comm').startswith('php-fpm') else None


def _read(path: str) -> str:
    with suppress(OSError), open(path, errors='replace') as file:
        return file.read()
    return ''
