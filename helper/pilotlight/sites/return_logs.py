"""Puts back the logs that `keep_logs` kept, followed by whatever was logged since they were deleted."""
import os
import shutil
from contextlib import suppress

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.sites.keep_logs import open_folders
from pilotlight.webserver import config


def run(job: Job, params: Json) -> Json:
    job.lock('webserver.config', wait_seconds=30)
    job.commit()
    logs, kept = open_folders(job, params)
    newer = {}
    for name in kept.names():
        live = logs.lstat(name)
        if live and os.path.samestat(live, os.lstat(kept.at(name))):
            os.unlink(kept.at(name))
            continue
        if live:
            newer[name] = job.cleanup.enter_context(logs.open_file(name))
        os.rename(kept.at(name), logs.at(name))
    os.rmdir(kept.path)

    # The web server writes to the files that it has open, until it reloads.
    if newer and not config.test(job):
        with suppress(JobError):
            config.apply(job)
    for name, lines in newer.items():
        with open(logs.open_fd(name, os.O_WRONLY | os.O_APPEND), 'ab') as log:
            shutil.copyfileobj(lines, log)
    return {}
