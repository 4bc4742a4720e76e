"""Job: lists the recycle bin, newest first."""
import stat

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.files.recycle_bin import BinItem, RecycleBin, is_bin_on


def run(job: Job, params: Json) -> Json:
    words = params['search'].lower().split()
    selected = RecycleBin(job).items(params['selection'])
    items = [item for item in selected if all(word in item.path.lower() for word in words)]
    items.sort(key=BinItem.deleted_at, reverse=True)
    rows = [_row(item) for item in items[:params['most']]]
    return {'isOn': is_bin_on(job), 'total': len(items), 'items': rows}


def _row(item: BinItem) -> Json:
    found = item.folder.lstat(item.name)
    return {
        'path': item.path,
        'isDir': found is not None and stat.S_ISDIR(found.st_mode),
        'sizeBytes': found.st_size if found else 0,
        'deletedAt': item.deleted_at(),
    }
