"""Job: makes a running service take its saved config. If it exits, the old config comes back."""
import binascii
import os
from contextlib import suppress
from typing import Dict

from pilotlight.applications import config
from pilotlight.applications.service import Service
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target
from pilotlight.editor import history, save, snapshot
from pilotlight.editor.writer import Writer

recover = save.recover


def run(job: Job, params: Json) -> Json:
    service = Service(job, params)
    job.lock('application:' + params['id'])
    instance = service.instance()
    if instance is None:
        raise JobError('notRunning')
    job.progress('testing')
    fault = config.test(job, params)
    if fault:
        raise JobError('configFault', **fault)
    old_configs = _configs_in_use(job, params, instance.loaded_at)

    job.commit()
    job.progress('applying')
    outcome = service.control(params['command'])
    if outcome.state in ('running', 'starting'):
        return {'isStarting': outcome.state == 'starting'}
    if outcome.state != 'exited':
        raise JobError('notApplied', output=outcome.output)
    if not old_configs:
        raise JobError('exited', output=outcome.output)

    job.progress('reverting')
    for path, content in old_configs.items():
        _put_back(job, path, content)
    code = {'running': 'reverted', 'starting': 'revertedStarting'}.get(service.control('start').state)
    raise JobError(code or 'revertedDown', output=outcome.output)


def _configs_in_use(job: Job, params: Json, loaded_at: float) -> Dict[str, bytes]:
    """What the service loaded, for each file saved since. It may have been saved several times."""
    found = {}
    for path in filter(os.path.exists, params['paths']):
        versions = history.run(job, {'path': path})['versions']
        since = [version['path'] for version in versions if version['replacedAt'] > loaded_at]
        if since:
            found[path] = snapshot.content_of(since[-1])
        elif params.get('previous') and os.path.samefile(path, params['previous']['path']):
            found[path] = binascii.a2b_base64(params['previous']['content'])
    return {path: content for path, content in found.items() if content != snapshot.content_of(path)}


def _put_back(job: Job, path: str, content: bytes) -> None:
    folder, name = open_target(path)
    with folder:
        job.lock('file:' + folder.path_of(name), wait_seconds=10)
        rejected = snapshot.take(folder, name)
        Writer(job, folder, name, rejected, {}).write(content)
        job.journal(None)
        with suppress(OSError, JobError):
            history.keep(job, folder.path_of(name), rejected.content)
