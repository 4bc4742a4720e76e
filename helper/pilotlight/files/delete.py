"""Job: deletes entries of one folder, into the recycle bin or permanently."""
import os
import stat
from typing import List

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.files.batch import in_turn
from pilotlight.files.entries import require
from pilotlight.files.erasure import erase
from pilotlight.files.locks import require_removable
from pilotlight.files.recycle_bin import BinItem, RecycleBin


def run(job: Job, params: Json) -> Json:
    """An item that has gone already counts as deleted."""
    items = params['items']
    binned: List[BinItem] = []
    with open_folder(params['folder']) as folder:
        recycle_bin = RecycleBin(job) if params['toBin'] else None
        if not any(folder.lstat(item['name']) for item in items):
            require(folder, items[0]['name'])

        def delete(item: Json) -> None:
            name = item['name']
            if not folder.lstat(name):
                return
            if stat.S_ISDIR(require(folder, name).st_mode) != item['isDir']:
                raise JobError('fileChanged', name=name)
            if recycle_bin:
                binned.append(recycle_bin.add(folder, name))
            else:
                require_removable(job, folder, name)
                erase(job, folder, name)

        return {**in_turn(job, items, delete, folder), 'binned': _selection(binned) if binned else None}


def _selection(items: List[BinItem]) -> Json:
    first, last = items[0], items[-1]
    path = first.path if first is last else os.path.dirname(first.path)
    return {'path': path, 'count': len(items), 'from': first.deleted_at(), 'to': last.deleted_at()}
