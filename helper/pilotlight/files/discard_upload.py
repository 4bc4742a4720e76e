"""Job: removes what has arrived of an upload."""
import os

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_parent
from pilotlight.core.removal import remove
from pilotlight.core.staging import UPLOAD_PREFIX


def run(job: Job, params: Json) -> Json:
    discard(params['partsFolder'])
    return {}


def discard(parts_folder: str) -> None:
    if not os.path.basename(parts_folder).startswith(UPLOAD_PREFIX):
        raise JobError('badRequest')
    parent, name = open_parent(parts_folder)
    with parent:
        remove(parent, name)
