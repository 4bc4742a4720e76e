"""Finds the live files that a panel's backup task was told to leave out, which a restore must not remove."""
import os
import re
from fnmatch import fnmatchcase
from typing import Iterator, List

from pilotlight.backups.site_root import SiteRoot
from pilotlight.core import panel_records
from pilotlight.core.job import Job


def excluded_paths(job: Job, root: SiteRoot, staged: str) -> Iterator[str]:
    patterns = _patterns(job, root)
    if not patterns:
        return
    for folder, subfolders, files in os.walk(root.path):
        inner = os.path.relpath(folder, root.path)
        for name in [*subfolders, *files]:
            path = os.path.normpath(os.path.join(inner, name))
            # As tar does: a pattern may start at any folder, and * takes slashes too.
            matches = any(fnmatchcase(f'/{os.path.basename(staged)}/{path}', '*/' + one) for one in patterns)
            if matches and not os.path.lexists(os.path.join(staged, path)):
                yield path
                subfolders[:] = [other for other in subfolders if other != name]


def _patterns(job: Job, root: SiteRoot) -> List[str]:
    tasks = panel_records.select(job, 'crontab', sType='site')
    texts = [task['sBody'] or '' for task in tasks if task['sName'] in (root.name, 'ALL')]
    # Some releases store the list inside a sudo command.
    words = [word for text in texts for word in re.split(r'[,\n]', text.rpartition('bash -c ')[2])]
    # The panel takes the root off a whole path.
    prefix = root.recorded_path.rstrip('/') + '/'
    return [word for word in (one.strip("'\r ").replace(prefix, '').rstrip('/') for one in words) if word]
