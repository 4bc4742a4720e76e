"""A site's root as the panel records it, and what lies inside it without belonging to the site."""
import os
from typing import Iterator, List, Optional, Set

from pilotlight.core import panel_records
from pilotlight.core.disks import mount_points
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.json_files import names_in
from pilotlight.core.paths import Folder, is_within, open_folder, open_target
from pilotlight.mysql.backup_rows import backup_folder
from pilotlight.sites.notes import notes_of
from pilotlight.sites.vhost import served_path

# Found at the top of a disk, which a root can be.
DISK_ENTRIES = ('.pilotlight-', '.Recycle_bin', 'lost+found')


class SiteRoot:
    def __init__(self, job: Job, site: Json) -> None:
        rows = panel_records.select(job, 'sites')
        row = next((one for one in rows if one['id'] == site['id']), None)
        if row is None:
            raise JobError('siteGone')
        self._job = job
        self._row = row
        self._others = [one for one in rows if one is not row and one['path']]
        self.id: int = row['id']
        self.name: str = row['name']
        self.recorded_path: str = row['path']
        parent, name = open_target(self.recorded_path)
        with parent:
            self.path = parent.path_of(name)
        if is_within(job.folders.panel, self.path):
            raise JobError('systemRoot', root=self.path)

    def exists(self) -> bool:
        return os.path.lexists(self.path)

    def contains(self, inner: str) -> bool:
        """Whether the entry exists, with no link on the way to it."""
        path = os.path.join(self.path, inner)
        return os.path.lexists(path) and os.path.realpath(os.path.dirname(path)) == os.path.dirname(path)

    def has_files_in(self, inner: str) -> bool:
        path = os.path.join(self.path, inner)
        return os.path.isdir(path) and any(not name.startswith(DISK_ENTRIES) for name in os.listdir(path))

    def served_folder(self) -> Optional[str]:
        """Relative to the root. None if the site has no config, or serves some other place."""
        served, stop_page = served_path(self._job, self.name), os.path.join(self._job.folders.server, 'stop')
        if served and is_within(os.path.normpath(served), stop_page):
            # While a site is stopped, aaPanel keeps the folder's name in the path, and BaoTa in its notes.
            noted = notes_of(self._row).get('php_run_path', '')
            served = self.recorded_path + (served[len(stop_page):] or noted)
        inner = os.path.relpath(served or '/', self.recorded_path)
        return None if inner.startswith('..') else inner

    def open_nearest(self) -> Folder:
        """A folder on the root's disk, also where the root itself has been deleted."""
        return open_folder(self.path if self.exists() else os.path.dirname(self.path))

    def sharers(self) -> List[str]:
        return [one['name'] for one in self._others if os.path.realpath(one['path']) == self.path]

    def foreign_paths(self) -> Set[str]:
        """What no backup contains and no restore touches, relative to the root."""
        own = {name for name in names_in(self.path) if name.startswith(DISK_ENTRIES)}
        return own | self._inside([backup_folder(self._job)])

    def pinned_paths(self) -> Set[str]:
        """Other sites' roots and other disks, which a restore leaves as they are."""
        mounts = [mount for mount in mount_points() if is_within(mount, self.path)]
        return self._inside([*mounts, *(one['path'] for one in self._others)])

    def _inside(self, paths: List[str]) -> Set[str]:
        return {
            os.path.relpath(place, self.path) for path in paths for place in _places(path)
            if place != self.path and is_within(place, self.path) and os.path.lexists(place)
        }


def _places(path: str) -> Iterator[str]:
    """Where a path leads, and each link that it passes through."""
    yield os.path.realpath(path)
    path = os.path.normpath(path)
    while path != os.path.dirname(path):
        path, name = os.path.split(path)
        place = os.path.join(os.path.realpath(path), name)
        if os.path.islink(place):
            yield place
