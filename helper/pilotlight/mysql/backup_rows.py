"""The panel's list of backups, and the folder that it keeps them in."""

import os
import time
from contextlib import suppress
from typing import List

from pilotlight.core import panel_records
from pilotlight.core.errors import Json
from pilotlight.core.job import Job

SITE, DATABASE = 0, 1


def backup_folder(job: Job) -> str:
    configured = (panel_records.find(job, 'config', id=1) or {}).get('backup_path')
    return os.path.normpath(configured or job.folders.path('/www/backup'))


def describe_file(path: str) -> Json:
    found = os.stat(path)
    name = os.path.basename(path)
    return {'path': path, 'fileName': name, 'sizeBytes': found.st_size, 'madeAt': int(found.st_mtime * 1000)}


def add_row(job: Job, owner_type: int, owner_id: int, path: str) -> Json:
    """Lists a finished file, or else removes it. Returns its description, with the row's id."""
    file = describe_file(path)
    try:
        row_id = panel_records.insert(
            job,
            'backup',
            {
                'type': owner_type,
                'name': file['fileName'],
                'pid': owner_id,
                'filename': path,
                'size': file['sizeBytes'],
                'addtime': time.strftime('%Y-%m-%d %H:%M:%S'),
                'ps': 'Pilotlight',
            },
        )
    except Exception:
        os.unlink(path)
        raise
    return {**file, 'id': row_id}


def surplus_rows(rows: List[Json], copies: int) -> List[Json]:
    """All but the newest `copies`. A row whose file has gone does not take the place of a good one."""
    return sorted(rows, key=lambda row: (os.path.exists(row['filename']), row['id']))[:-copies]


def remove_row(job: Job, row: Json) -> None:
    with suppress(FileNotFoundError):
        os.unlink(row['filename'])
    panel_records.delete(job, 'backup', row['id'])
