"""Job: deletes entries of one folder, into the recycle bin or permanently."""
from typing import Optional

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.core.removal import remove
from pilotlight.files.batch import in_turn
from pilotlight.files.entries import is_folder, require
from pilotlight.files.locks import require_removable
from pilotlight.files.recycle_bin import RecycleBin


def run(job: Job, params: Json) -> Json:
    """Each item's result is its name in the bin. One that has gone already counts as deleted."""
    items = params['items']
    with open_folder(params['folder']) as folder:
        recycle_bin = RecycleBin(job) if params['toBin'] else None
        if not any(folder.lstat(item['name']) for item in items):
            require(folder, items[0]['name'])

        def delete(item: Json) -> Optional[str]:
            name = item['name']
            if not folder.lstat(name):
                return None
            require(folder, name)
            if is_folder(folder, name) != item['isDir']:
                raise JobError('fileChanged', name=name)
            if recycle_bin:
                return recycle_bin.add(folder, name).name
            require_removable(job, folder, name)
            remove(folder, name)
            return None

        return in_turn(job, items, delete, folder)
