"""Clears the served folder that BaoTa noted when it last stopped a site, and would restore at each start."""
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.sites.notes import editing_notes


def run(job: Job, params: Json) -> Json:
    with editing_notes(job, id=params['id'], name=params['name']) as notes:
        notes.pop('php_run_path', None)
    return {}
