"""Job: makes the root-only folder, on a target folder's disk, that receives an upload's parts."""
from pilotlight.core.disks import require_space
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.core.staging import upload_folder


def run(job: Job, params: Json) -> Json:
    with open_folder(params['folder']) as target:
        require_space(target.path, params['sizeBytes'])
        return {'partsFolder': upload_folder(job, target, params['key']).path}
