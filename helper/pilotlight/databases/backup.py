"""Backs a database up now, or for the scheduled task, which says how many copies to keep."""

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.mysql.backups import take_backup


def run(job: Job, params: Json) -> Json:
    return take_backup(job, params['database'], params.get('copies'))
