"""Visits a site's front page, and gathers what could explain a failure. The app weighs it."""
import os
from contextlib import suppress
from typing import BinaryIO, Iterator, List

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target
from pilotlight.sites.access import find_path_fault
from pilotlight.sites.vhost import read_vhost, served_path
from pilotlight.sites.visit import visit
from pilotlight.webserver import config

MOST_LOG_BYTES = 6000


def run(job: Job, params: Json) -> Json:
    vhost = read_vhost(params['config'])
    logs = list(_open_at_end(job, [*vhost.error_logs, *params['errorLogs']]))
    answer = visit(vhost, params.get('address'))
    has_failed = answer.get('status', 0) >= 400
    root = served_path(job, os.path.basename(params['config'])[:-len('.conf')]) if has_failed else None
    return {
        'answer': answer,
        # Only what this visit added, so that an old error is never blamed.
        'logged': ''.join(_news_in(log) for log in logs),
        'pathFault': find_path_fault(root, vhost.documents) if root else None,
        'fault': config.test(job),
    }


def _open_at_end(job: Job, paths: List[str]) -> Iterator[BinaryIO]:
    for path in sorted(set(paths)):
        with suppress(OSError, JobError):
            folder, name = open_target(path)
            with folder:
                log = job.cleanup.enter_context(folder.open_file(name))
            log.seek(0, os.SEEK_END)
            yield log


def _news_in(log: BinaryIO) -> str:
    log.seek(max(log.tell(), os.fstat(log.fileno()).st_size - MOST_LOG_BYTES))
    return log.read(MOST_LOG_BYTES).decode(errors='replace')
