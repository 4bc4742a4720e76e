"""Job: packs entries of a folder into a new archive there, which only root can read."""
from pilotlight.archives.packing import pack
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_parent
from pilotlight.core.staging import stage
from pilotlight.files.entries import require, require_free, row
from pilotlight.files.receiver import Receiver


def run(job: Job, params: Json) -> Json:
    folder, archive = open_parent(params['path'])
    with folder:
        require_free(folder, archive)
        for name in params['names']:
            require(folder, name)
        staged = stage(job, folder)
        with staged.create_file('archive') as output:
            pack(job, folder, params['names'], output, params['format'])
        job.commit()
        Receiver(job, folder).place(staged, 'archive', archive)
        return row(folder, archive)
