"""Job: gives a file's real path, and its stamp if it is there."""
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target
from pilotlight.editor.snapshot import stamp_of


def run(job: Job, params: Json) -> Json:
    try:
        folder, name = open_target(params['path'])
    except (FileNotFoundError, NotADirectoryError):
        return {'path': params['path'], 'stamp': None}
    with folder:
        status = folder.lstat(name)
    return {'path': folder.path_of(name), 'stamp': status and stamp_of(status)}
