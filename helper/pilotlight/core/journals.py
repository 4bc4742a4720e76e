"""Notes that outlive a reboot, from which a job that died is finished or undone."""
import os
from typing import List, Optional

from pilotlight.core.errors import Json
from pilotlight.core.folders import Folders
from pilotlight.core.json_files import DRAFT_ENDING, names_in, read_json, sync_folder, write_json


def _path(folders: Folders, job_id: str) -> str:
    return os.path.join(folders.home, 'journals', job_id + '.json')


def ids(folders: Folders) -> List[str]:
    names = names_in(os.path.join(folders.home, 'journals'))
    return [name[:-len('.json')] for name in names if name.endswith('.json')]


def read(folders: Folders, job_id: str) -> Optional[Json]:
    return read_json(_path(folders, job_id))


def write(folders: Folders, job_id: str, journal: Json) -> None:
    folders.private('journals')
    write_json(_path(folders, job_id), journal, durable=True)


def remove(folders: Folders, job_id: str) -> None:
    path = _path(folders, job_id)
    # A job that is killed while it writes leaves a draft.
    for file in filter(os.path.exists, [path + DRAFT_ENDING, path]):
        os.unlink(file)
        sync_folder(os.path.dirname(path))
