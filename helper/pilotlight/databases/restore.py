"""Restores a backup, imports a file, or undoes either."""

from typing import Optional

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.mysql.restore import recover_restore, start_restore


def run(job: Job, params: Json) -> Json:
    restore = start_restore(job, params, job.journal)
    restore.stage()
    job.commit()
    restore.apply()
    return restore.finish()


def recover(job: Job, state: Json) -> Optional[Json]:
    return recover_restore(job, state, job.journal)
