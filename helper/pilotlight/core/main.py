"""The command line. It prints one JSON state a line, and the last holds `result` or `error`.

run ID [REQUEST]    Start the job unless ID is claimed, and follow it.
start ID [REQUEST]  The same, for a caller that reads jobs/ID/state.json in place of the output.
follow ID SECONDS   Follow a job that was sent that long ago, and never start it.
cancel ID           Stop the job, unless it has passed its point of no return.
forget ID           Drop a read's result, or a request that was uploaded and then cancelled.
task REQUEST        Run under a new id and print only the end, for a scheduled task.

REQUEST is JSON in base64. Without one, it is taken from the uploaded request-ID.json.
"""
import binascii
import json
import os
import sys
import time
from contextlib import suppress
from typing import Callable, List, Optional

from pilotlight.core.claim import KEEP_WRITE_SECONDS, Claim
from pilotlight.core.detach import detach
from pilotlight.core.errors import JobError, Json, describe
from pilotlight.core.folders import Folders
from pilotlight.core.json_files import encode, read_json
from pilotlight.core.relay import attach
from pilotlight.core.sweep import recover_journalled, sweep
from pilotlight.core.worker import Notify, failure, run_request

# The panel's socket can cut longer output.
LONGEST_LINE = 16000


def main(argv: List[str]) -> int:
    _ensure_utf8(argv)
    folders = Folders(argv[0])
    os.umask(0o077)
    os.chdir('/')
    mode, *arguments = argv[1:]
    claim = Claim(folders, os.urandom(12).hex() if mode == 'task' else arguments.pop(0))
    try:
        if not claim.id.isalnum():
            raise JobError('badRequest')
        state = _dispatch(mode, claim, *arguments)
    except Exception as error:
        # A job that has a state may have started, so its outcome is not known.
        cause = describe(error)
        state = failure('lost', cause=cause) if claim.read() else {'error': cause}
    if state:
        _print({'id': claim.id, **state})
    return int('error' in state)


def _dispatch(mode: str, claim: Claim, argument: str = '') -> Json:
    if mode == 'cancel':
        claim.cancel()
        return {}
    if mode == 'forget':
        claim.remove()
        _take_request(claim, '')
        return {}
    if mode not in ('run', 'start', 'task', 'follow'):
        raise JobError('badRequest')

    recover_journalled(claim.folders)
    if mode == 'follow':
        return attach(claim, lambda: _close_unclaimed(claim, float(argument)), _print)

    request = _take_request(claim, argument)
    on_state: Callable[[Json], None] = _print if mode == 'run' else lambda _: None
    state = attach(claim, lambda: _start(claim, request), on_state)
    if mode == 'run' and request and request['kind'] == 'read' and len(encode(state)) <= LONGEST_LINE:
        claim.remove()
    return state


def _take_request(claim: Claim, inline: str) -> Optional[Json]:
    uploaded = os.path.join(claim.folders.run, f'request-{claim.id}.json')
    try:
        request = json.loads(binascii.a2b_base64(inline)) if inline else read_json(uploaded)
        return {key: request[key] for key in ('job', 'kind', 'params')} if request else None
    except (ValueError, KeyError, TypeError):
        raise JobError('badRequest')
    finally:
        with suppress(FileNotFoundError):
            os.unlink(uploaded)


def _start(claim: Claim, request: Optional[Json]) -> Optional[int]:
    if request is None:
        claim.finish(failure('notStarted'))
        return None
    taken = request

    def work(notify: Notify) -> None:
        run_request(claim, taken, notify)
        claim.release()
        notify()
        os.nice(10)
        sweep(claim.folders)

    claim.write({})
    return detach(work)


def _close_unclaimed(claim: Claim, age_seconds: float) -> Optional[int]:
    """Claims the id, so that a request that is still on its way can no longer start."""
    # A reboot empties /run, program and all. Only a program older than the request proves there was none.
    remembered_seconds = min(time.time() - os.stat(claim.folders.program).st_mtime, KEEP_WRITE_SECONDS)
    claim.finish(failure('notStarted' if 0 <= age_seconds < remembered_seconds else 'lost'))
    return None


def _print(state: Json) -> None:
    line = encode(state)
    print(line if len(line) <= LONGEST_LINE else encode({'id': state['id'], 'inFile': True}), flush=True)


def _ensure_utf8(argv: List[str]) -> None:
    """Python 3.6 ignores `-X utf8`, and takes the encoding of file names from the locale."""
    if sys.getfilesystemencoding() == 'utf-8':
        return
    import locale
    for name in ('C.UTF-8', 'en_US.UTF-8'):
        with suppress(locale.Error):
            locale.setlocale(locale.LC_ALL, name)
            os.execve(sys.executable, [sys.executable, '-I', '-S', *argv], {**os.environ, 'LC_ALL': name})
