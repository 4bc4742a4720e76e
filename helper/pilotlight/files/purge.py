"""Job: deletes items of the recycle bin permanently: a selection, or all."""
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.files.batch import in_turn
from pilotlight.files.recycle_bin import RecycleBin


def run(job: Job, params: Json) -> Json:
    recycle_bin = RecycleBin(job)
    items = recycle_bin.items(params['selection'])
    result = in_turn(job, items, recycle_bin.purge, *{item.folder for item in items})
    recycle_bin.drop_lone_notes()
    return result
