"""What a site's restore replaced: its files, left on their own disk, and its database's safety copy."""
import os
from contextlib import suppress
from typing import List

from pilotlight.core import removal
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.json_files import names_in, read_json, write_json
from pilotlight.core.paths import open_parent

FOLDER_PREFIX = '.pilotlight-site-'
RECORDS = 'site-copies'


def files_path(staging_parent: str, key: str) -> str:
    return os.path.join(staging_parent, FOLDER_PREFIX + key, 'files')


def save(job: Job, copy: Json) -> None:
    write_json(_record_path(job, copy), copy, durable=True)


def read_all(job: Job) -> List[Json]:
    """Of every site, newest first."""
    folder = os.path.join(job.folders.home, RECORDS)
    records = (read_json(os.path.join(folder, name)) for name in names_in(folder) if name.endswith('.json'))
    return sorted((copy for copy in records if copy), key=lambda copy: -int(copy['madeAt']))


def find(job: Job, site_id: int, key: str) -> Json:
    for copy in read_all(job):
        if (copy['siteId'], copy['key']) == (site_id, key):
            return copy
    raise JobError('copyGone')


def remove(job: Job, copy: Json) -> None:
    if copy['filesPath']:
        remove_files(copy['filesPath'])
    with suppress(FileNotFoundError):
        os.unlink(_record_path(job, copy))


def remove_files(path: str) -> None:
    # Renamed first, so that a half-deleted copy is never offered for a restore.
    with suppress(FileNotFoundError):
        os.rename(path, path + '-deleted')
    parent, name = open_parent(os.path.dirname(path))
    with parent:
        removal.remove(parent, name)


def _record_path(job: Job, copy: Json) -> str:
    return os.path.join(job.folders.private(RECORDS), f'{copy["key"]}.json')
