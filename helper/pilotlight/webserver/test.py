"""Says whether the web server's config loads. The panel's own test passes some that do not."""
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.webserver import config


def run(job: Job, params: Json) -> Json:
    return {'isTested': bool(config.installed(job)), 'fault': config.test(job)}
