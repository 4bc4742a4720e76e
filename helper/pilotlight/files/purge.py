"""Job: deletes items of the recycle bin permanently: those in `ids`, or without it all."""
from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.files.batch import in_turn
from pilotlight.files.recycle_bin import RecycleBin


def run(job: Job, params: Json) -> Json:
    recycle_bin = RecycleBin(job)
    items = [item for item in recycle_bin.items() if params['ids'] is None or item.name in params['ids']]
    result = in_turn(job, items, recycle_bin.purge, *{item.folder for item in items})
    recycle_bin.drop_lone_notes()
    return {'count': len(result['done']), 'total': len(items), 'stop': result['stop']}
