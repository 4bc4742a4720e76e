"""Tests the web server's config, and reloads it if it passes."""
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.webserver import config


def run(job: Job, params: Json) -> Json:
    job.lock('webserver.config', wait_seconds=30)
    fault = config.test(job)
    if fault:
        raise JobError('configFault', **fault)
    job.commit()
    return {'isTested': bool(config.installed(job)), 'isReloaded': config.apply(job)}
