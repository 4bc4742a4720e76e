"""One action on each item of a selection."""
from typing import Callable, List, Sequence, TypeVar

from pilotlight.core.errors import Cancelled, Json, describe
from pilotlight.core.job import Job
from pilotlight.core.paths import Folder

Item = TypeVar('Item')


def in_turn(job: Job, items: Sequence[Item], act: Callable[[Item], object], *folders: Folder) -> Json:
    """Ends at Cancel or the first failure. If some items were done by then, `stop` says why it ended."""
    done: List[object] = []
    for item in items:
        try:
            job.progress('items', len(done), len(items))
            done.append(act(item))
        except (Exception, Cancelled) as error:
            if not done:
                raise
            if isinstance(error, OSError):
                for folder in folders:
                    folder.name_paths(error)
            return {'done': done, 'stop': describe(error)}
    return {'done': done, 'stop': None}
