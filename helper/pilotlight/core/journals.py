"""Notes that outlive a reboot, from which a job that died is finished or undone."""
import os
from typing import List, Optional

from pilotlight.core.errors import Json
from pilotlight.core.folders import Folders
from pilotlight.core.json_files import DRAFT_ENDING, names_in, read_json, sync_folder, write_json


def _places(folders: Folders) -> List[str]:
    return [os.path.join(top, 'journals') for top in (folders.run, folders.home)]


def _paths(folders: Folders, job_id: str) -> List[str]:
    return [os.path.join(place, job_id + '.json') for place in _places(folders)]


def ids(folders: Folders) -> List[str]:
    names = {name for place in _places(folders) for name in names_in(place)}
    return [name[:-len('.json')] for name in names if name.endswith('.json')]


def read(folders: Folders, job_id: str) -> Optional[Json]:
    return next(filter(None, map(read_json, _paths(folders, job_id))), None)


def write(folders: Folders, job_id: str, journal: Json, or_in_memory: bool) -> None:
    in_memory, on_disk = _paths(folders, job_id)
    try:
        folders.private('journals')
        write_json(on_disk, journal, durable=True)
    except OSError:
        if not or_in_memory:
            raise
        os.makedirs(os.path.dirname(in_memory), exist_ok=True)
        write_json(in_memory, journal)


def remove(folders: Folders, job_id: str) -> None:
    for path in _paths(folders, job_id):
        # A job that is killed while it writes leaves a draft.
        for file in filter(os.path.exists, [path + DRAFT_ENDING, path]):
            os.unlink(file)
            sync_folder(os.path.dirname(path))
