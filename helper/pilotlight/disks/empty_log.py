"""Job: empties a log in place. Deleting it would free nothing while its program has it open."""
import os

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_parent
from pilotlight.disks.counter import BLOCK_BYTES

SAMPLE_BYTES = 65536


def run(job: Job, params: Json) -> Json:
    folder, name = open_parent(params['path'])
    with folder, folder.open_file(name) as file:
        found = os.fstat(file.fileno())
        # A hacked site could have given a log's name to any file of the system.
        if found.st_nlink > 1:
            raise JobError('logHasLinks', name=name)
        # Databases call their journals logs too. A text log can start with zeros, if it was emptied before.
        file.seek(max(0, found.st_size - SAMPLE_BYTES))
        end = file.read(SAMPLE_BYTES) or b''
        if end.endswith(b'\0') or b'\0' in end.lstrip(b'\0'):
            raise JobError('notTextLog', name=name)
        job.commit()
        os.truncate(f'/proc/self/fd/{file.fileno()}', 0)
    return {'freedBytes': found.st_blocks * BLOCK_BYTES}
