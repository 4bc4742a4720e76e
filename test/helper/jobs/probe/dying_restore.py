"""The real restore, killed just after the first statement, step or journal entry that matches `diesAt`."""
import json
import os
import re
import signal

from pilotlight.databases import restore
from pilotlight.mysql.session import Session

recover = restore.recover


def run(job, params):
    pattern = re.compile(params.pop('diesAt'))

    def dying(function, describe, settle=lambda *_: None):
        def watched(*arguments):
            function(*arguments)
            if pattern.search(describe(*arguments)):
                settle(*arguments)
                # The process that follows the job would otherwise recover it at once.
                os.kill(int(os.environ['RELAY_PID']), signal.SIGKILL)
                os.kill(os.getpid(), signal.SIGKILL)
        return watched

    Session.send = dying(Session.send, lambda _, sql, *rest: os.fsdecode(sql), lambda own, *_: own.wait())
    job.journal = dying(job.journal, lambda state: 'journal ' + json.dumps(state))
    job.progress = dying(job.progress, lambda step, done=None, *_: f'step {step} {done}')
    return restore.run(job, params)
