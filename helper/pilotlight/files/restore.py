"""Job: puts items of the recycle bin back where they came from."""
import os

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.files.batch import in_turn
from pilotlight.files.create import open_or_make_folder
from pilotlight.files.entries import row
from pilotlight.files.locks import lock_user_ini
from pilotlight.files.receiver import Receiver
from pilotlight.files.recycle_bin import BinItem, RecycleBin


def run(job: Job, params: Json) -> Json:
    """Skips what has left the bin, and what is `taken` by a newer entry unless `replace` is set."""
    recycle_bin = RecycleBin(job)
    by_id = {item.name: item for item in recycle_bin.items()}
    items = [by_id[item_id] for item_id in params['ids'] if item_id in by_id]
    taken = {item.name: item.path for item in items if not params['replace'] and os.path.lexists(item.path)}

    def restore(item: BinItem) -> Json:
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
            return {'folder': parent, 'entry': row(folder, name)}

    result = in_turn(job, [item for item in items if item.name not in taken], restore)
    return {**result, 'taken': [{'id': item_id, 'path': path} for item_id, path in taken.items()]}


def _take_out(recycle_bin: RecycleBin, item: BinItem, receiver: Receiver, name: str) -> None:
    receiver.move(item.folder, item.name, name)
    lock_user_ini(receiver.folder, name)
    recycle_bin.drop_note(item)
