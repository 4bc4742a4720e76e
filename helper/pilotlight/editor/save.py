"""Job: saves a file if it is still the version that the app expects, and tests it if it is a config.

`check` names a module with `test(job, options)`, which gives a fault or None. If that module also has
`apply(job, options)`, it is called after a passed test, and its failure takes the save back.
"""
import binascii
import hashlib
import importlib
import os
from typing import Optional

from pilotlight.core.errors import JobError, Json, describe
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target
from pilotlight.editor import history, snapshot
from pilotlight.editor.snapshot import Snapshot
from pilotlight.editor.writer import Writer, is_overtaken, put_back


def run(job: Job, params: Json) -> Json:
    source, check, expected = params.get('source'), params.get('check'), params['expected']
    content = snapshot.content_of(source) if source else binascii.a2b_base64(params['content'])
    folder, name = open_target(params['path'])
    job.cleanup.enter_context(folder)
    path = folder.path_of(name)
    job.lock('file:' + path, wait_seconds=10)
    if check:
        job.lock(check['module'], wait_seconds=30)

    result: Json = {'path': path, 'earlier': None, 'historyError': None, 'fault': None, 'isReloaded': False}
    old = snapshot.take(folder, name) if expected or folder.lstat(name) else None
    # The same bytes mean that an earlier save arrived, although its answer did not.
    if not old or old.content != content:
        _require_expected(old, expected)
        writer = Writer(job, folder, name, old, params.get('like') or {})
        if check:
            result.update(_write_config(job, writer, content, check))
        else:
            writer.write(content)
        try:
            result['earlier'] = old and history.keep(job, path, old.content)
        except (OSError, JobError) as error:
            result['historyError'] = describe(error)

    status = os.lstat(folder.at(name))
    return {**result, 'mtime': int(status.st_mtime), 'stamp': snapshot.stamp_of(status)}


def recover(job: Job, journal: Json) -> None:
    if not is_overtaken(journal):
        put_back(journal)
    elif journal['copy'] and os.path.exists(journal['copy']):
        history.keep(job, journal['path'], snapshot.content_of(journal['copy']))


def _require_expected(old: Optional[Snapshot], expected: Optional[Json]) -> None:
    if old is None:
        return
    if expected is None:
        raise JobError('changed')
    found = {
        'stamp': snapshot.stamp_of(old.status),
        'mtime': int(old.status.st_mtime),
        # Of the base64, since a phone hashes only text quickly.
        'digest': hashlib.md5(binascii.b2a_base64(old.content, newline=False)).hexdigest(),
    }
    if any(found[key] != value for key, value in expected.items()):
        raise JobError('changed')


def _write_config(job: Job, writer: Writer, content: bytes, check: Json) -> Json:
    program, options = importlib.import_module('pilotlight.' + check['module']), check.get('options')
    try:
        writer.write(content, is_trial=True)
        fault = program.test(job, options)
        if not fault:
            return {'isReloaded': hasattr(program, 'apply') and program.apply(job, options)}
    except Exception:
        writer.take_back()
        raise

    writer.take_back()
    if fault['file'] == writer.path or not program.test(job, options):
        raise JobError('configFault', **fault, isOwn=fault['file'] == writer.path)
    # It did not load before either, and two broken files can only be fixed one at a time.
    writer.write(content)
    return {'fault': fault}
