"""Job: makes a private copy of a file that keeps changing, so that its download can resume."""
import shutil
from typing import BinaryIO, cast

from pilotlight.archives.member import Content
from pilotlight.core.disks import require_space
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target
from pilotlight.core.staging import upload_folder
from pilotlight.files.copier import CHUNK_BYTES
from pilotlight.files.discard_upload import discard


def run(job: Job, params: Json) -> Json:
    """The copy lies where an upload would, and is discarded like one."""
    folder, name = open_target(params['path'])
    with folder, Content(folder, name, lambda _: job.check_cancelled()) as content:
        require_space(folder.path, content.stat.st_size)
        private = upload_folder(job, folder, job.id)
        try:
            with private.create_file('file') as copy:
                shutil.copyfileobj(cast(BinaryIO, content), copy, CHUNK_BYTES)
        except BaseException:
            discard(private.path)
            raise
    return {'path': private.path_of('file')}
