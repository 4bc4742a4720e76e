"""Job: lists a folder whose path or names the panel would alter."""
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.json_files import encode
from pilotlight.core.paths import open_folder
from pilotlight.core.worker import LARGEST_STATE_BYTES
from pilotlight.files.entries import row
from pilotlight.files.recycle_bin import is_bin_on


def run(job: Job, params: Json) -> Json:
    try:
        folder = open_folder(params['path'])
    except (FileNotFoundError, NotADirectoryError):
        return {'folder': None}
    with folder:
        search = params['search'].lower()
        names = sorted(name for name in folder.names() if search in name.lower())
        entries = [row(folder, name) for name in names[:params['most']]]
    while len(encode({'entries': entries})) > LARGEST_STATE_BYTES * 0.99:
        del entries[len(entries) * 3 // 4:]
    return {'folder': {'entries': entries, 'total': len(names), 'hasRecycleBin': is_bin_on(job)}}
