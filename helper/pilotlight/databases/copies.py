"""Lists a database's safety copies, and removes those that have expired. It needs no MySQL."""

from typing import List

from pilotlight.core import panel_records
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.mysql.safety_copies import prune_and_list


def run(job: Job, params: Json) -> List[Json]:
    reference = {key: params['database'][key] for key in ('id', 'name')}
    # A database that has just been deleted has no row.
    unlisted = {**reference, 'db_type': int(params['database'].get('isRemote', False))}
    return prune_and_list(job, panel_records.find(job, 'databases', **reference) or unlisted)
