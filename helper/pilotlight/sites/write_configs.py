"""Changes several config files as one: all of them and a reload, or none.

Each edit has a `path`, and its text `before` and `after`. None stands for no file.
"""
import os
import pwd
from contextlib import suppress
from typing import Optional

from pilotlight.core.attributes import set_immutable, unlocked
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_parent, open_target
from pilotlight.editor import save, snapshot
from pilotlight.editor.writer import Writer
from pilotlight.files.locks import USER_INI
from pilotlight.files.owners import owner_of
from pilotlight.sites.read_configs import text_of
from pilotlight.webserver import config

BASEDIR = 'open_basedir'
OURSELVES = pwd.getpwuid(os.geteuid()).pw_name


def run(job: Job, params: Json) -> Json:
    edits = params['edits']
    job.lock('webserver.config', wait_seconds=30)
    for edit in edits:
        if text_of(edit['path']) != edit['before']:
            raise JobError('changed')

    job.commit()
    for path in params['folders']:
        _make_folder(path)
    for edit in edits:
        job.journal({'edits': edits})
        _write(job, edit['path'], edit['after'], edit.get('like'))
    if params['reload']:
        job.journal({'edits': edits})
        fault = config.test(job)
        if fault:
            raise JobError('configFault', **fault)
        config.apply(job)
    return {}


def recover(job: Job, journal: Json) -> None:
    if 'edits' not in journal:
        # While it writes a hard-linked file in place, the writer's journal replaces ours.
        return save.recover(job, journal)
    for edit in reversed(journal['edits']):
        if text_of(edit['path']) == edit['after']:
            _write(job, edit['path'], edit['before'])


def _make_folder(path: str) -> None:
    if os.path.isdir(path):
        return
    _make_folder(os.path.dirname(path))
    parent, name = open_parent(path)
    with parent:
        os.mkdir(parent.at(name))
        with parent.child(name) as folder:
            os.fchown(folder.fd, *owner_of(parent))
            os.fchmod(folder.fd, 0o755)


def _write(job: Job, path: str, text: Optional[str], like: Optional[Json] = None) -> None:
    folder, name = open_target(path)
    with folder:
        if text is None:
            with unlocked(folder, name):
                os.unlink(folder.at(name))
            return
        old = snapshot.take(folder, name) if folder.lstat(name) else None
        like = like or {'owner': OURSELVES if name == USER_INI and not old else None, 'perms': '644'}
        Writer(job, folder, name, old, like).write(os.fsencode(text))
        # The lock goes with open_basedir, which a site must not be able to lift.
        is_confining = BASEDIR in text
        if name == USER_INI and is_confining != bool(old and BASEDIR in os.fsdecode(old.content)):
            with suppress(OSError), folder.open_file(name) as file:
                set_immutable(file.fileno(), is_confining)
