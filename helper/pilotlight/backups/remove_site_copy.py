"""Deletes a site's safety copy, with its database's."""
import os
from contextlib import suppress

from pilotlight.backups import site_copies
from pilotlight.core.errors import Json
from pilotlight.core.job import Job


def run(job: Job, params: Json) -> Json:
    job.lock(f'site-copy:{params["key"]}')
    copy = site_copies.find(job, params['site']['id'], params['key'])
    job.commit()
    if copy['dump']:
        with suppress(FileNotFoundError):
            os.unlink(copy['dump']['path'])
    site_copies.remove(job, copy)
    return {}
