"""Recovers jobs that died, and clears away what no job needs any more."""
import os
import time
from contextlib import suppress

from pilotlight.core import journals
from pilotlight.core.claim import KEEP_WRITE_SECONDS, Claim, claimed_ids, is_final
from pilotlight.core.detach import detach
from pilotlight.core.folders import Folders
from pilotlight.core.worker import Notify, recover_dead

KEEP_UPLOAD_SECONDS = 600


def start_recovery(claim: Claim) -> int:
    """The caller holds the claim."""
    claim.write({'committed': True, 'recovering': True})
    return detach(lambda notify: _recover_and_clear(claim, notify))


def recover_journalled(folders: Folders) -> None:
    for job_id in journals.ids(folders):
        _recover_if_dead(Claim(folders, job_id))


def sweep(folders: Folders) -> None:
    from pilotlight.core.staging import clear_abandoned

    now = time.time()
    for job_id in claimed_ids(folders):
        with suppress(OSError):
            _sweep_claim(Claim(folders, job_id), now)
    for entry in os.scandir(folders.run):
        if entry.name.startswith(('request-', 'helper-')) and entry.path != folders.program:
            keep_seconds = KEEP_WRITE_SECONDS if entry.name.endswith('.py') else KEEP_UPLOAD_SECONDS
            with suppress(OSError):
                if now - entry.stat().st_mtime > keep_seconds:
                    os.unlink(entry.path)
    clear_abandoned(folders)


def _recover_and_clear(claim: Claim, notify: Notify) -> None:
    from pilotlight.core.staging import clear_abandoned

    recover_dead(claim)
    claim.release()
    notify()
    clear_abandoned(claim.folders)


def _sweep_claim(claim: Claim, now: float) -> None:
    expiry = claim.expiry()
    state = None if expiry else claim.read()
    if state and not is_final(state):
        _recover_if_dead(claim)
    elif now > (expiry or os.stat(claim.path).st_mtime + KEEP_UPLOAD_SECONDS):
        claim.remove()


def _recover_if_dead(claim: Claim) -> None:
    if not claim.acquire():
        return
    try:
        state = claim.read()
        if journals.read(claim.folders, claim.id) or (state and not is_final(state)):
            os.close(start_recovery(claim))
    finally:
        claim.release()
