"""Job: reads a file's exact bytes, whatever its name or encoding."""
import binascii
import stat

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target
from pilotlight.editor import snapshot
from pilotlight.files.owners import user_name


def run(job: Job, params: Json) -> Json:
    folder, name = open_target(params['path'])
    with folder:
        content, status = snapshot.take(folder, name)
    is_whole = len(content) <= min(params['mostBytes'], snapshot.MOST_BYTES)
    return {
        'path': folder.path_of(name),
        'sizeBytes': max(status.st_size, len(content)),
        'mtime': int(status.st_mtime),
        'perms': f'{stat.S_IMODE(status.st_mode):03o}',
        'owner': user_name(status.st_uid),
        'content': binascii.b2a_base64(content, newline=False).decode() if is_whole else None,
    }
