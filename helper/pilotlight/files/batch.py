"""One action on each item of a selection."""
from typing import Callable, Sequence, TypeVar

from pilotlight.core.errors import Cancelled, Json, describe
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder

Item = TypeVar('Item')


def in_turn(job: Job, items: Sequence[Item], act: Callable[[Item], object], *folders: Folder) -> Json:
    """Ends at Cancel or the first failure. If some items were done by then, `stop` says why it ended."""
    for done, item in enumerate(items):
        try:
            job.progress('items', done, len(items))
            act(item)
        except (Exception, Cancelled) as error:
            if not done:
                raise
            if isinstance(error, OSError):
                for folder in folders:
                    folder.name_paths(error)
            return {'done': done, 'total': len(items), 'stop': describe(error)}
    return {'done': len(items), 'total': len(items), 'stop': None}
