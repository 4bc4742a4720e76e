"""Copies the helper to where a scheduled task finds it after a reboot."""

import os
import shutil

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_folder
from pilotlight.core.staging import stage

# One copy serves every task, so a later release must go on taking the requests that are in them.
NAME = 'helper.py'


def run(job: Job, params: Json) -> Json:
    with open_folder(job.folders.private()) as home, stage(job, home) as staging:
        with open(job.folders.program, 'rb') as program, staging.create_file(NAME) as copy:
            shutil.copyfileobj(program, copy)
            copy.flush()
            os.fsync(copy.fileno())
        os.rename(staging.at(NAME), home.at(NAME))
        home.sync()
    return {'python': job.folders.python, 'program': os.path.join(job.folders.home, NAME)}
