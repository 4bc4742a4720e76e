"""Restores a site's files, its database or both. Both are staged before either is swapped."""
import os
import time
from contextlib import suppress
from typing import Callable, Optional

from pilotlight.backups import site_copies
from pilotlight.backups.list_site_copies import prune
from pilotlight.backups.old_programs import programs_inside
from pilotlight.backups.php_cache import reload_php
from pilotlight.backups.site_archive import SiteArchive
from pilotlight.backups.site_root import SiteRoot
from pilotlight.backups.staged_site import stage_site
from pilotlight.backups.swap import Swap
from pilotlight.core.errors import JobError, Json, describe
from pilotlight.core.job import Job


def run(job: Job, params: Json) -> Json:
    job.lock(f'site:{params["site"]["id"]}')
    root = SiteRoot(job, params['site'])
    source, request = params['source'], params['database']
    state: Json = {'siteId': root.id, 'siteName': root.name, 'database': request and request['database']}
    job.journal(state)

    near = job.cleanup.enter_context(root.open_nearest())
    archive = SiteArchive(job, source['path'], near) if 'path' in source else None
    state['files'] = stage_site(job, root, near, archive, source) if params['files'] else None
    restore = None
    if request:
        from pilotlight.mysql.restore import start_restore
        path = request['path'] or (archive and archive.dump(request['database']['name']))
        restore = start_restore(job, {**request, 'path': path}, _database_saver(job, state))
        restore.stage()
    if state['files']:
        # Finds a locked folder while nothing has changed yet.
        _plan(state['files'])

    job.commit()
    # The database goes first, since its swap can still be refused.
    if restore:
        restore.apply()
    _swap_files(job, state)
    return _conclude(job, state, restore.finish() if restore else None)


def recover(job: Job, state: Json) -> Optional[Json]:
    # First, since the site may have no root, and MySQL may not be up yet.
    if 'plan' in state:
        _swap_files(job, state)
    restored = None
    if 'databaseState' in state:
        from pilotlight.mysql.restore import recover_restore
        restored = recover_restore(job, state['databaseState'], _database_saver(job, state))
    if restored and 'plan' not in state:
        _swap_files(job, state)
    has_files = 'plan' in state and 'failure' not in state
    return _conclude(job, state, restored) if restored or has_files else None


def _database_saver(job: Job, state: Json) -> Callable[[Json], None]:
    def save(database_state: Json) -> None:
        state['databaseState'] = database_state
        job.journal(state)

    return save


def _swap(files: Json) -> Swap:
    return Swap(files['live'], files['staged'], files['kept'])


def _plan(files: Json) -> Json:
    return _swap(files).plan({*files['leftAlone'], *files['foreign']})


def _swap_files(job: Job, state: Json) -> None:
    files = state['files']
    if not files:
        return
    if 'plan' not in state:
        state['plan'] = _plan(files)
        job.journal(state)
    job.progress('swapping')
    if 'failure' not in state:
        try:
            _swap(files).forward(state['plan'])
        except (OSError, JobError) as error:
            state['failure'] = describe(error)
    if 'failure' in state:
        _swap(files).back(state['plan'])
        job.journal(state)
        site_copies.remove_files(files['kept'])
    else:
        state['isPhpUp'] = reload_php(job, state['siteName'])


def _conclude(job: Job, state: Json, restored: Optional[Json]) -> Json:
    failure = state.get('failure')
    if failure and not restored:
        raise JobError(failure['code'], **failure['data'])
    files = {} if failure else state['files'] or {}
    dump = restored and restored['safetyCopy']
    copy = {
        'key': job.id,
        'siteId': state['siteId'],
        'madeAt': int(time.time() * 1000),
        'filesPath': files['kept'] if files and os.path.isdir(files['kept']) else None,
        'sizeBytes': None,
        'lacks': files.get('leftAlone', []),
        'dump': {**dump, 'database': state['database']} if dump else None,
    }
    is_kept = copy['filesPath'] or copy['dump']
    if is_kept:
        site_copies.save(job, copy)
    with suppress(OSError, JobError):
        if files and not copy['filesPath']:
            site_copies.remove_files(files['kept'])
        if files.get('usedUp'):
            site_copies.remove(job, files['usedUp'])
        prune(job)
    return {
        'hasFiles': bool(files),
        'filesFailure': failure,
        'leftAlone': files.get('leftAlone', []),
        'flattenedLinks': files.get('flattenedLinks', []),
        'isPhpUp': state.get('isPhpUp', True),
        'oldPrograms': programs_inside(files['kept']) if files else [],
        'database': restored,
        'copy': copy if is_kept else None,
    }
