"""Job: reads an entry's whole mode, owner and group. The panel lists three digits and no group."""
import stat

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_parent
from pilotlight.files.entries import require
from pilotlight.files.owners import group_name, user_name


def run(job: Job, params: Json) -> Json:
    folder, name = open_parent(params['path'])
    with folder:
        found = require(folder, name)
    mode = f'{stat.S_IMODE(found.st_mode):03o}'
    return {'mode': mode, 'owner': user_name(found.st_uid), 'group': group_name(found.st_gid)}
