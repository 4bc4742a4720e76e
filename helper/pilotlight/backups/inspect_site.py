"""How large a site is, how much room there is for its backups, and whom else a restore concerns."""
import os

from pilotlight.backups.site_root import SiteRoot
from pilotlight.core.disks import free_bytes, mount_of
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.files.tree import measure
from pilotlight.mysql.backup_rows import backup_folder


def run(job: Job, params: Json) -> Json:
    root = SiteRoot(job, params['site'])
    size = None
    if params['measures'] and root.exists():
        with open_folder(root.path) as folder:
            size = measure(job, folder, set(folder.names()) - root.foreign_paths()).bytes
    return {
        'sizeBytes': size,
        'freeBytes': free_bytes(mount_of(os.path.realpath(backup_folder(job)))),
        'sharedWith': root.sharers(),
        'leftAlone': sorted(root.pinned_paths()),
    }
