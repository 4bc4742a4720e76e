"""Backs up a site's linked databases and then its files, each as an ordinary backup of the panel's.

The archive's name ends in the row ids of its dumps, as in _db41-42.tar.gz, which is all that pairs them.
"""
import os
import re
import time
from contextlib import suppress
from typing import BinaryIO, List, Optional

from pilotlight.archives.packing import read_members
from pilotlight.archives.tar_writer import write_tar
from pilotlight.backups.site_root import SiteRoot
from pilotlight.core import panel_records
from pilotlight.core.errors import JobError, Json, describe
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, is_within, open_folder
from pilotlight.core.staging import stage
from pilotlight.mysql.backup_rows import DATABASE, SITE, add_row, backup_folder, remove_row, surplus_rows
from pilotlight.mysql.backups import SCHEDULED_WAIT_SECONDS, take_backup
from pilotlight.mysql.database import lock_database

PACK_ATTEMPTS = 3
SCHEDULED_ENDING = re.compile(r'_daily(?:_db([\d-]+))?\.tar\.gz$')


def run(job: Job, params: Json) -> Json:
    """With `copies`, it is a scheduled backup, and only that many of those are kept."""
    copies = params.get('copies')
    wait_seconds = SCHEDULED_WAIT_SECONDS if copies else 0
    job.lock(f'site:{params["site"]["id"]}', wait_seconds)
    root = SiteRoot(job, params['site'])
    if not root.exists():
        raise JobError('notFound', path=root.path)

    state: Json = {'dumps': [], 'failures': [], 'path': None}
    job.journal(state)
    # The files come second, so that they include every upload that the database knows of.
    for database in _linked_databases(job, root.id):
        try:
            lock_database(job, database, wait_seconds)
            state['dumps'].append({**take_backup(job, database), 'name': database['name']})
            job.journal(state)
        except JobError as error:
            job.check_cancelled()
            state['failures'].append({'name': database['name'], 'cause': describe(error)})

    state['path'] = _free_path(job, root.name, bool(copies), state['dumps'])
    job.journal(state)
    _pack(job, root, state['path'])
    archive = add_row(job, SITE, root.id, state['path'])
    job.journal(None)
    if copies:
        _prune(job, root.id, copies, len(state['dumps']) if state['failures'] else None)
        if state['failures']:
            raise JobError('databaseLeftOut', **state['failures'][0])
    return {**state, **archive}


def recover(job: Job, state: Json) -> None:
    """Dumps without their archive would never be pruned."""
    for path in [one['path'] for one in [state, *state['dumps']] if one['path']]:
        for row in panel_records.select(job, 'backup', filename=path):
            remove_row(job, row)
        with suppress(FileNotFoundError):
            os.unlink(path)


def _linked_databases(job: Job, site_id: int) -> List[Json]:
    rows = panel_records.select(job, 'databases', pid=site_id)
    return [row for row in rows if (row.get('type') or 'mysql').lower() == 'mysql']


def _free_path(job: Job, name: str, is_scheduled: bool, dumps: List[Json]) -> str:
    ids = '-'.join(str(dump['id']) for dump in dumps)
    ending = ('_daily' if is_scheduled else '') + (f'_db{ids}' if ids else '') + '.tar.gz'
    while True:
        path = os.path.join(backup_folder(job), 'site', f'{name}_{time.strftime("%Y%m%d_%H%M%S")}{ending}')
        if not os.path.lexists(path):
            return path
        job.sleep(0.1)


def _pack(job: Job, root: SiteRoot, path: str) -> None:
    job.progress('packing')
    parent, name = os.path.split(path)
    os.makedirs(parent, exist_ok=True)
    with open_folder(parent) as folder, open_folder(root.path) as files:
        staging = stage(job, folder)
        with staging.create_file(name) as file:
            _write_archive(job, files, ['./' + one for one in root.foreign_paths()], file)
            file.flush()
            os.fsync(file.fileno())
        job.commit()
        os.rename(staging.at(name), folder.at(name))
        folder.sync()


def _write_archive(job: Job, files: Folder, skipped: List[str], file: BinaryIO) -> None:
    """Starts again if a file shrinks while it is read, as a cache or a rotated log does."""
    for retries in reversed(range(PACK_ATTEMPTS)):
        members = read_members(job, files, ['.'], file)
        try:
            write_tar((one for one in members if not any(is_within(one.path, top) for top in skipped)), file)
            return
        except JobError as error:
            if error.code != 'fileChanged' or not retries:
                raise
            file.seek(0)
            file.truncate()


def _dump_ids(row: Json) -> List[int]:
    found = SCHEDULED_ENDING.search(row['filename'])
    return [int(one) for one in found.group(1).split('-')] if found and found.group(1) else []


def _prune(job: Job, site_id: int, copies: int, most_dumps: Optional[int]) -> None:
    """A backup that lacks a database pushes out only others that do."""
    own = [
        row for row in panel_records.select(job, 'backup', type=SITE, pid=site_id)
        if SCHEDULED_ENDING.search(row['filename'])
        and (most_dumps is None or len(_dump_ids(row)) <= most_dumps)
    ]
    for row in surplus_rows(own, copies):
        for dump_id in _dump_ids(row):
            for dump in panel_records.select(job, 'backup', type=DATABASE, id=dump_id):
                remove_row(job, dump)
        remove_row(job, row)
