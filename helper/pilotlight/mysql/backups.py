"""Our dump as an ordinary backup of the panel's."""

import os
import time
from typing import Optional

from pilotlight.core import panel_records
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.mysql.backup_rows import DATABASE, add_row, backup_folder, remove_row, surplus_rows
from pilotlight.mysql.database import lock_database, open_database
from pilotlight.mysql.dump import read_holdings, write_dump
from pilotlight.mysql.set_aside import retry_set_aside

ENDING = '_mysql_data.sql.gz'
# Tells the scheduled task's backups from all others. A note would not do, since users edit notes.
SCHEDULED_ENDING = '_daily' + ENDING
SCHEDULED_WAIT_SECONDS = 3600


def take_backup(job: Job, reference: Json, copies: Optional[int] = None) -> Json:
    """With `copies`, it is a scheduled backup, and only that many of those are kept."""
    lock_database(job, reference, SCHEDULED_WAIT_SECONDS if copies else 0)
    job.progress('dumping')
    database = open_database(job, reference)
    retry_set_aside(job, database, 'dumping')
    holdings = read_holdings(database)
    path = _free_path(job, database.name, SCHEDULED_ENDING if copies else ENDING)
    write_dump(job, database, holdings, path, 'dumping')

    backup = add_row(job, DATABASE, reference['id'], path)
    if copies:
        rows = panel_records.select(job, 'backup', type=DATABASE, pid=reference['id'])
        for row in surplus_rows([row for row in rows if row['filename'].endswith(SCHEDULED_ENDING)], copies):
            remove_row(job, row)
    omitted = [one.name for one in holdings.objects if one.is_hidden]
    return {**backup, 'tables': len(holdings.tables[database.name]), 'omitted': omitted}


def _free_path(job: Job, name: str, ending: str) -> str:
    folder = os.path.join(backup_folder(job), 'database', 'mysql', name)
    while True:
        path = os.path.join(folder, f'{name}_{time.strftime("%Y-%m-%d_%H-%M-%S")}{ending}')
        if not os.path.lexists(path):
            return path
        job.sleep(0.1)
