"""Starts a restore or an import in the way that its request names, or recovers one from its journal."""

import os
from typing import Dict, Optional, Type

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.mysql import safety_copies
from pilotlight.mysql.by_swap import BySwap
from pilotlight.mysql.database import connect, lock_database, open_database
from pilotlight.mysql.in_place import InPlace
from pilotlight.mysql.on_live import Patch
from pilotlight.mysql.restoration import Restoration, Save

WAYS: Dict[str, Type[Restoration]] = {'swap': BySwap, 'inPlace': InPlace, 'patch': Patch}


def start_restore(job: Job, request: Json, save: Save) -> Restoration:
    """Call `stage`, commit, then call `apply` and `finish`. After an error, call `recover_restore`."""
    lock_database(job, request['database'])
    database = open_database(job, request['database'])
    copy_path = None if request.get('skipsSafetyCopy') else safety_copies.new_path(job, database.row)
    state = {'request': request, 'row': database.row, 'token': os.urandom(4).hex(), 'copyPath': copy_path}
    return WAYS[request['way']](job, database, state, save)


def recover_restore(job: Job, state: Json, save: Save) -> Optional[Json]:
    try:
        database = connect(job, state['row'])
    except JobError as error:
        # The panel has forgotten the login, so no later try could do more.
        if error.code == 'databaseGone':
            return None
        raise
    return WAYS[state['request']['way']](job, database, state, save).recover()
