"""Job: lists a file's earlier versions. They are kept where the panel's own editor keeps and lists them."""
import os
import time
from contextlib import suppress
from typing import List, Optional

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import is_within, open_target
from pilotlight.editor.snapshot import content_of

USUAL_COPIES = 100


def run(job: Job, params: Json) -> Json:
    folder, name = open_target(params['path'])
    folder.close()
    versions = [
        {'path': path, 'replacedAt': int(os.path.basename(path)), 'sizeBytes': os.path.getsize(path)}
        for path in _newest_first(_folder_of(job, folder.path_of(name)))
    ]
    return {'isOn': _is_on(job), 'versions': versions}


def keep(job: Job, real_path: str, content: bytes) -> Optional[str]:
    """Returns the copy's path, or None if the panel's history is switched off."""
    if not _is_on(job):
        return None
    folder = _folder_of(job, real_path)
    os.makedirs(folder, exist_ok=True)
    older = _newest_first(folder)
    if older and os.path.getsize(older[0]) == len(content) and content_of(older[0]) == content:
        return older[0]

    after_newest = int(os.path.basename(older[0])) + 1 if older else 0
    path = os.path.join(folder, str(max(int(time.time()), after_newest)))
    try:
        with open(path, 'wb') as file:
            file.write(content)
    except OSError:
        with suppress(OSError):
            os.unlink(path)
        raise
    for surplus in older[_copies(job) - 1:]:
        os.unlink(surplus)
    return path


def _is_on(job: Job) -> bool:
    return not os.path.exists(os.path.join(job.folders.panel, 'data/not_file_history.pl'))


def _copies(job: Job) -> int:
    with suppress(OSError, ValueError):
        return max(1, int(content_of(os.path.join(job.folders.panel, 'data/history_num.pl'))))
    return USUAL_COPIES


def _folder_of(job: Job, real_path: str) -> str:
    # The panel knows a file by its path under /www, even where /www is a link to another disk.
    www = os.path.realpath(job.folders.path('/www'))
    top, known_top = (www, 'www') if is_within(real_path, www) else (job.folders.root, '')
    history = job.folders.path('/www/backup/file_history')
    return os.path.join(history, known_top, os.path.relpath(real_path, top))


def _newest_first(folder: str) -> List[str]:
    with suppress(OSError):
        names = [entry.name for entry in os.scandir(folder) if entry.name.isdecimal() and entry.is_file()]
        return [os.path.join(folder, name) for name in sorted(names, key=int, reverse=True)]
    return []
