"""Job: puts items of the recycle bin back where they came from."""
import os
from typing import List

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.files.batch import in_turn
from pilotlight.files.create import open_or_make_folder
from pilotlight.files.entries import MOST_ROWS, row
from pilotlight.files.locks import lock_user_ini
from pilotlight.files.receiver import Receiver
from pilotlight.files.recycle_bin import BinItem, RecycleBin


def run(job: Job, params: Json) -> Json:
    """Skips an item whose name is `taken` by a newer entry, unless `replace` is set."""
    recycle_bin = RecycleBin(job)
    items = recycle_bin.items(params['selection'])
    taken = {item.path for item in items if not params['replace'] and os.path.lexists(item.path)}
    rows: List[Json] = []

    def restore(item: BinItem) -> None:
        parent, name = os.path.split(item.path)
        with open_or_make_folder(parent) as folder:
            receiver = Receiver(job, folder)
            newer = recycle_bin.add(folder, name) if params['replace'] and folder.lstat(name) else None
            try:
                _take_out(recycle_bin, item, receiver, name)
            except BaseException:
                if newer:
                    _take_out(recycle_bin, newer, receiver, name)
                raise
            if len(rows) < MOST_ROWS:
                rows.append({'folder': parent, 'entry': row(folder, name)})

    batch = in_turn(job, [item for item in items if item.path not in taken], restore)
    return {**batch, 'rows': rows, 'taken': sorted(os.path.basename(path) for path in taken)}


def _take_out(recycle_bin: RecycleBin, item: BinItem, receiver: Receiver, name: str) -> None:
    receiver.move(item.folder, item.name, name)
    lock_user_ini(receiver.folder, name)
    recycle_bin.drop_note(item)
