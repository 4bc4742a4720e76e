"""Removes the named safety copies of a database, or all of them."""

import os

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.databases import copies
from pilotlight.mysql.database import lock_database


def run(job: Job, params: Json) -> Json:
    lock_database(job, params['database'])
    own = {copy['path'] for copy in copies.run(job, params)}
    paths = own & set(params.get('paths', own))
    for path in paths:
        os.unlink(path)
    return {'removed': len(paths)}
