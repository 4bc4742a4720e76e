"""Says whether an application's config loads, before a call of the panel's reloads it untested."""
from pilotlight.applications import config
from pilotlight.core.errors import Json
from pilotlight.core.job import Job


def run(job: Job, params: Json) -> Json:
    return {'fault': config.test(job, params)}
