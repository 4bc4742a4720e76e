"""Starts a job unless its id is claimed, and passes on its state until it ends."""
import os
import select
import time
from typing import Callable, List, Optional

from pilotlight.core.claim import Claim, is_final
from pilotlight.core.errors import JobError, Json
from pilotlight.core.sweep import start_recovery

POLL_SECONDS = 0.1
# The app takes a longer silence for a lost connection.
HEARTBEAT_SECONDS = 3
MOST_RECOVERIES = 3


def attach(claim: Claim, if_new: Callable[[], Optional[int]], on_state: Callable[[Json], None]) -> Json:
    """Returns the final state. `if_new` runs with the claim held, and may return a worker's pipe."""
    pipes: List[int] = []
    shown, shown_at = None, time.monotonic()
    recoveries = 0
    while True:
        if claim.acquire():
            try:
                state = claim.read()
                if state is None:
                    pipe = if_new()
                    pipes = [] if pipe is None else [pipe]
                elif not is_final(state):
                    recoveries += 1
                    if recoveries > MOST_RECOVERIES:
                        raise JobError('interrupted')
                    pipes = [start_recovery(claim)]
            finally:
                claim.release()

        state = claim.read()
        if state and is_final(state):
            return state
        news = {'id': claim.id, **{key: value for key, value in (state or {}).items() if key != 'pid'}}
        if news != shown or time.monotonic() - shown_at > HEARTBEAT_SECONDS:
            on_state(news)
            shown, shown_at = news, time.monotonic()
        if select.select(pipes, [], [], POLL_SECONDS)[0] and not os.read(pipes[0], 4096):
            os.close(pipes.pop())
