"""Lists a site's safety copies, and deletes those of any site that have expired."""
import os
import time
from collections import Counter
from contextlib import suppress
from typing import Dict, List

from pilotlight.backups import site_copies
from pilotlight.core import panel_records
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.files.tree import measure
from pilotlight.mysql.safety_copies import ALWAYS_KEPT, KEEP_MS


def run(job: Job, params: Json) -> List[Json]:
    copies = [_as_it_is(job, copy) for copy in prune(job) if copy['siteId'] == params['site']['id']]
    return [copy for copy in copies if copy['filesPath'] or copy['dump']]


def prune(job: Job) -> List[Json]:
    """Returns the others, each with its expiry. A deleted site keeps none past the seven days."""
    copies = site_copies.read_all(job)
    site_ids = {row['id'] for row in panel_records.select(job, 'sites')}
    counts: Dict[int, int] = Counter()
    kept = []
    for copy in copies:
        counts[copy['siteId']] += 1
        stays = counts[copy['siteId']] <= ALWAYS_KEPT and copy['siteId'] in site_ids
        if stays or copy['madeAt'] + KEEP_MS > time.time() * 1000:
            kept.append({**copy, 'expiresAt': None if stays else copy['madeAt'] + KEEP_MS})
            continue
        with suppress(JobError, OSError):
            job.lock(f'site-copy:{copy["key"]}', 0)
            site_copies.remove(job, copy)
    return kept


def _as_it_is(job: Job, copy: Json) -> Json:
    path, dump = copy['filesPath'], copy['dump']
    has_files = path and os.path.isdir(path)
    # Measured here and once, since that would slow the restore down.
    if has_files and copy['sizeBytes'] is None:
        with suppress(OSError), open_folder(path) as folder:
            copy['sizeBytes'] = measure(job, folder, ['.']).bytes
            site_copies.save(job, copy)
    return {
        **copy,
        'filesPath': path if has_files else None,
        'dump': dump if dump and os.path.exists(dump['path']) else None,
    }
