"""Job: finds the largest folders and files under a path, on that one disk and outside the recycle bin."""
import os

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.disks.counter import Counter, Entry
from pilotlight.files.recycle_bin import RecycleBin

# The kernel lowers the priority of its disk reads along with this.
NICENESS = 10


def run(job: Job, params: Json) -> Json:
    os.nice(NICENESS)
    places = {name: os.path.realpath(path) for name, path in params['places'].items()}
    bins = [folder.path for folder in RecycleBin(job).folders()]
    with open_folder(params['path']) as top:
        counter = Counter(job, top, bins, places.values())
        whole = counter.count()
    found = {name: counter.places[path] for name, path in places.items() if path in counter.places}
    return {
        'top': _describe(whole),
        'entries': [_describe(entry) for entry in counter.entries()],
        'places': {name: _describe(entry) for name, entry in found.items()},
        'programFolders': [os.path.realpath(path) for path in params['programFolders']],
        'unreadable': counter.unreadable,
    }


def _describe(entry: Entry) -> Json:
    path, is_dir, size, files, mtime = entry
    return {'path': path, 'isDir': is_dir, 'bytes': size, 'files': files, 'mtime': mtime}
