"""Job: copies, moves or renames entries of one folder."""
import os
from typing import Dict, List

from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, is_within, open_folder
from pilotlight.files.batch import in_turn
from pilotlight.files.entries import require, require_free, row
from pilotlight.files.receiver import Receiver
from pilotlight.files.tree import Size, measure


def run(job: Job, params: Json) -> Json:
    """Changes nothing while a name is `taken` that `replace` does not list."""
    items, replace = params['items'], set(params['replace'])
    with open_folder(params['from']) as source, open_folder(params['to']) as target:
        receiver = Receiver(job, target)
        present = [item for item in items if not params['skipMissing'] or source.lstat(item['name'])]
        for item in present:
            _check(source, item['name'], receiver, item['newName'])
        clashes = [item['newName'] for item in present if target.lstat(item['newName'])]
        if not replace.issuperset(clashes):
            return {'taken': [row(target, name) for name in clashes], 'done': [], 'stop': None, 'kept': []}
        sizes = _measure_all(job, source, target, present) if params['way'] == 'copy' else None

        def transfer(item: Json) -> Json:
            name, new_name = item['name'], item['newName']
            if sizes:
                receiver.copy(source, name, new_name, sizes[name], new_name in replace)
            else:
                receiver.move(source, name, new_name, new_name in replace)
            outcome = {'isLeft': bool(source.lstat(name)), 'replaced': new_name in replace}
            return {'name': name, 'entry': row(target, new_name), **outcome}

        return {'taken': [], **in_turn(job, present, transfer, source, target), 'kept': receiver.kept}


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
