"""The copies of a database from just before a restore or an import. They are files only, with no row."""

import os
import time
from contextlib import suppress
from typing import List

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.json_files import names_in
from pilotlight.mysql.backup_rows import backup_folder, describe_file
from pilotlight.mysql.login import LOCAL, login_kind

ALWAYS_KEPT = 5
KEEP_MS = 7 * 24 * 3600 * 1000


def new_path(job: Job, row: Json) -> str:
    name = f'{row["name"]}_{time.strftime("%Y%m%d_%H%M%S")}_{os.urandom(2).hex()}.sql.gz'
    return os.path.join(_folder(backup_folder(job), row), name)


def first_release_folder(job: Job, row: Json) -> str:
    """Release 1.0 went by the name alone, and only for local databases."""
    return os.path.join(job.folders.path('/www/backup/pilotlight'), row['name'])


def prune_and_list(job: Job, row: Json) -> List[Json]:
    """Newest first."""
    folders = {_folder(root, row) for root in (backup_folder(job), job.folders.path('/www/backup'))}
    copies = prune([copy for folder in folders for copy in _copies_in(folder)])
    return _newest_first(
        copies + (_copies_in(first_release_folder(job, row)) if login_kind(row) == LOCAL else [])
    )


def prune(copies: List[Json]) -> List[Json]:
    """Removes the files that have expired, and returns the others with the time at which they will."""
    left = []
    for place, copy in enumerate(_newest_first(copies)):
        expires_at = None if place < ALWAYS_KEPT else copy['madeAt'] + KEEP_MS
        if expires_at and expires_at < time.time() * 1000:
            with suppress(FileNotFoundError):
                os.unlink(copy['path'])
        else:
            left.append({**copy, 'expiresAt': expires_at})
    return left


def _folder(root: str, row: Json) -> str:
    """By id too, so that neither a remote namesake nor a later one shares it."""
    return os.path.join(root, 'pilotlight', row['name'], str(row['id']))


def _copies_in(folder: str) -> List[Json]:
    paths = (os.path.join(folder, name) for name in names_in(folder) if name.endswith('.sql.gz'))
    return [{**describe_file(path), 'expiresAt': None} for path in paths]


def _newest_first(copies: List[Json]) -> List[Json]:
    return sorted(copies, key=lambda copy: -int(copy['madeAt']))
