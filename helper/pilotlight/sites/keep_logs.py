"""Gives other sites' logs a second name, so that they outlast the panel's deletion of `<site>*`."""
import os
from contextlib import suppress
from typing import Tuple

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder, open_folder
from pilotlight.core.staging import upload_folder


def run(job: Job, params: Json) -> Json:
    logs, kept = open_folders(job, params)
    for name in logs.names():
        if name.startswith(tuple(params['prefixes'])) and not os.path.isdir(logs.at(name)):
            with suppress(FileExistsError):
                os.link(logs.at(name), kept.at(name), follow_symlinks=False)
    return {}


def open_folders(job: Job, params: Json) -> Tuple[Folder, Folder]:
    logs = job.cleanup.enter_context(open_folder(params['folder']))
    return logs, upload_folder(job, logs, f'logs-{int(params["id"])}')
