"""Job: makes the root-only folder, on a target folder's disk, that receives an upload's parts."""
import os

from pilotlight.core.disks import require_space
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.core.staging import upload_folder


def run(job: Job, params: Json) -> Json:
    """With the key of an upload that was cut, `receivedBytes` says how much of it is there."""
    with open_folder(params['folder']) as target:
        parts = upload_folder(job, target, params['key'])
        received = sum(os.lstat(parts.at(name)).st_size for name in parts.names())
        require_space(target.path, max(0, params['sizeBytes'] - received))
        return {'partsFolder': parts.path, 'receivedBytes': received}
