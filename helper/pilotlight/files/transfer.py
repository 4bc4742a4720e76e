"""Job: copies, moves or renames entries of one folder."""
import os
from typing import Dict, List

from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, is_within, open_folder
from pilotlight.files.batch import in_turn
from pilotlight.files.entries import MOST_ROWS, is_folder, require, require_free, row
from pilotlight.files.receiver import Receiver
from pilotlight.files.tree import Size, measure


def run(job: Job, params: Json) -> Json:
    """Changes nothing while an item's name is `taken` and `replace` lacks that item's index."""
    items, agreed = params['items'], set(params['replace'])
    entries: List[Json] = []
    gone: List[int] = []
    with open_folder(params['from']) as source, open_folder(params['to']) as target:
        receiver = Receiver(job, target)
        present: List[Json] = [
            {**item, 'index': index} for index, item in enumerate(items)
            if not params['skipMissing'] or source.lstat(item['name'])
        ]
        for item in present:
            _check(source, item['name'], receiver, item['newName'])
        taken = [item for item in present if target.lstat(item['newName'])]
        if any(item['index'] not in agreed for item in taken):
            present = []
        sizes = _measure_all(job, source, target, present) if present and params['way'] == 'copy' else None

        def transfer(item: Json) -> None:
            name, new_name, index = item['name'], item['newName'], item['index']
            if sizes:
                receiver.copy(source, name, new_name, sizes[name], index in agreed)
            else:
                receiver.move(source, name, new_name, index in agreed)
            if not source.lstat(name):
                gone.append(index)
            if len(entries) < MOST_ROWS:
                entries.append(row(target, new_name))

        clashes = [{'index': item['index'], 'isDir': is_folder(target, item['newName'])} for item in taken]
        batch = in_turn(job, present, transfer, source, target)
        return {**batch, 'taken': clashes, 'gone': gone, 'entries': entries, 'kept': receiver.kept}


def _check(source: Folder, name: str, receiver: Receiver, new_name: str) -> None:
    target = receiver.folder
    require(source, name)
    # Links can make two paths one folder, where replacing an entry would lose it.
    if os.path.samestat(os.fstat(source.fd), os.fstat(target.fd)):
        require_free(target, new_name)
    if is_within(target.path, source.path_of(name)):
        raise JobError('intoItself', name=name)
    if is_within(source.path, target.path_of(new_name)):
        raise JobError('ontoOwnParent', name=name)
    receiver.refuse_other_kind(source, name, new_name)


def _measure_all(job: Job, source: Folder, target: Folder, items: List[Json]) -> Dict[str, Size]:
    sizes = {item['name']: measure(job, source, [item['name']]) for item in items}
    require_space(target.path, *map(sum, zip(*sizes.values())))
    return sizes
