"""Runs a job's module, or its recovery, and records how it ended."""
import signal
import sys
from contextlib import suppress
from types import ModuleType
from typing import Callable

from pilotlight.core import journals
from pilotlight.core.claim import KEEP_READ_SECONDS, KEEP_WRITE_SECONDS, Claim
from pilotlight.core.errors import Cancelled, JobError, Json, describe
from pilotlight.core.job import Job, release_locks
from pilotlight.core.json_files import encode

# The most that the panel's GetFileBody hands over.
LARGEST_STATE_BYTES = 3000000
RECOVERY_LOCK_SECONDS = 30

# Tells the process that relays the state to look again. False once it has gone.
Notify = Callable[[], bool]


def failure(code: str, **data: object) -> Json:
    return {'error': describe(JobError(code, **data))}


def run_request(claim: Claim, request: Json, notify: Notify) -> None:
    is_read = request['kind'] == 'read'

    def on_report(job: Job) -> None:
        if not notify() and is_read:
            job.interrupt()

    job = Job(claim, request['job'], on_report)
    signal.signal(signal.SIGUSR1, lambda *_: job.interrupt())
    job.report()
    if claim.is_cancelled():
        job.interrupt()

    state = _attempt(job, lambda: _module(job.name).run(job, request['params']))
    if 'error' in state and job.is_cancelled:
        state = failure('cancelled')
    journal = journals.read(job.folders, job.id)
    if journal:
        state = _recover(job, journal, state)
    _finish(claim, job, state, is_read)


def recover_dead(claim: Claim) -> None:
    journal = journals.read(claim.folders, claim.id)
    job = Job(claim, journal['job'] if journal else '', lambda _: None)
    state = failure('interrupted')
    if journal:
        state = _recover(job, journal, state if journal.get('part') else failure('rolledBack'))
    else:
        job.journal(None)
    _finish(claim, job, state, is_read=False)


def _module(name: str) -> ModuleType:
    """The job `files.rename` is the module pilotlight/files/rename.py."""
    __import__('pilotlight.' + name)
    return sys.modules['pilotlight.' + name]


def _attempt(job: Job, work: Callable[[], object]) -> Json:
    try:
        with job.cleanup:
            try:
                job.check_cancelled()
                result = work()
            finally:
                job.shield()
        job.journal(None)
        return {'result': result}
    except (Exception, Cancelled) as error:
        return {'error': describe(error)}


def _recover(job: Job, journal: Json, if_undone: Json) -> Json:
    """A recovery that raises keeps its journal, and is tried again at the next request."""
    def work() -> object:
        for name in journal['locks']:
            job.lock(name, RECOVERY_LOCK_SECONDS)
        return _module(journal.get('part') or job.name).recover(job, journal['data'])

    job.shield()
    job.staging_parents = sorted({*job.staging_parents, *journal['staging']})
    job.report(committed=True, recovering=True)
    state = _attempt(job, work)
    if 'error' in state:
        return failure('recoveryFailed', cause=state['error'])
    return if_undone if state['result'] is None else state


def _finish(claim: Claim, job: Job, state: Json, is_read: bool) -> None:
    release_locks(job)
    if job.staging_parents and not journals.read(job.folders, job.id):
        from pilotlight.core.staging import clear_own
        with suppress(OSError):
            clear_own(job)

    keep_seconds = KEEP_READ_SECONDS if is_read else KEEP_WRITE_SECONDS
    try:
        if len(encode(state)) > LARGEST_STATE_BYTES:
            raise JobError('resultTooLarge')
        claim.finish(state, keep_seconds)
    except Exception as error:
        # A write has happened by now, so it must not be reported as failed.
        cause = describe(error)
        claim.finish({'error': cause} if is_read else failure('lost', cause=cause), keep_seconds)
