"""Job: makes a link with a plain name to a file whose own path the panel's download would alter."""
import os

from pilotlight.core.claim import Claim
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target


def run(job: Job, params: Json) -> Json:
    """The link lies beside the job's state, and is cleared away with it."""
    link = os.path.join(Claim(job.folders, job.id).path, 'download')
    folder, name = open_target(params['path'])
    with folder, folder.open_file(name):
        os.symlink(folder.path_of(name), link)
    return {'path': link}
