"""Job: copies, moves or renames entries of one folder."""
import os
from typing import Dict, List

from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError, Json, describe
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, is_within, open_folder
from pilotlight.files.batch import in_turn
from pilotlight.files.entries import MOST_ROWS, is_folder, require, require_free, row
from pilotlight.files.merge import undo_merge
from pilotlight.files.pairs import Pair, pair_entries, require_agreed_links
from pilotlight.files.receiver import Receiver
from pilotlight.files.tree import Size, measure

recover = undo_merge


def run(job: Job, params: Json) -> Json:
    """Changes nothing while an item's name is `taken` and `replace` lacks that item's index."""
    items, agreed = params['items'], set(params['replace'])
    entries: List[Json] = []
    gone: List[int] = []
    with open_folder(params['from']) as source, open_folder(params['to']) as target:
        receiver = Receiver(job, target, params['linkTargets'])
        present: List[Json] = [
            {**item, 'index': index} for index, item in enumerate(items)
            if not params['skipMissing'] or source.lstat(item['name'])
        ]
        pairs = [pair for item in present for pair in _check(source, item['name'], target, item['newName'])]
        taken = [item for item in present if target.lstat(item['newName'])]
        if any(item['index'] not in agreed for item in taken):
            present = []
        else:
            require_agreed_links(pairs, params['linkTargets'])
        sizes = _measure_all(job, source, target, present) if present and params['way'] == 'copy' else None
        clashes = [{'index': item['index'], 'isDir': is_folder(source, item['name'])} for item in taken]
        result = {'taken': clashes, 'gone': gone, 'entries': entries, 'kept': receiver.kept}
        killed = {**result, 'total': len(present), 'stop': describe(JobError('interrupted'))}

        def transfer(position: int) -> None:
            item = present[position]
            name, new_name, index = item['name'], item['newName'], item['index']
            if sizes:
                receiver.copy(source, name, new_name, sizes[name], index in agreed)
            else:
                receiver.move(source, name, new_name, index in agreed)
            if not source.lstat(name):
                gone.append(index)
            if len(entries) < MOST_ROWS:
                entries.append(row(target, new_name))
            receiver.result_if_killed = {**killed, 'done': position + 1}

        return {**in_turn(job, range(len(present)), transfer, source, target), **result}


def _check(source: Folder, name: str, target: Folder, new_name: str) -> List[Pair]:
    require(source, name)
    # Links can make two paths one folder, where replacing an entry would lose it.
    if os.path.samestat(os.fstat(source.fd), os.fstat(target.fd)):
        require_free(target, new_name)
    if is_within(target.path, source.path_of(name)):
        raise JobError('intoItself', name=name)
    if is_within(source.path, target.path_of(new_name)):
        raise JobError('ontoOwnParent', name=name)
    return pair_entries(source, name, target, new_name)


def _measure_all(job: Job, source: Folder, target: Folder, items: List[Json]) -> Dict[str, Size]:
    sizes = {item['name']: measure(job, source, [item['name']]) for item in items}
    require_space(target.path, *map(sum, zip(*sizes.values())))
    return sizes
