"""Does the steps that a test lists, so that the core can be stopped at any of them."""
import os

from pilotlight.core import panel_records
from pilotlight.core.disks import require_space
from pilotlight.core.errors import JobError
from pilotlight.core.paths import open_folder, open_target
from pilotlight.core.programs import run_program
from pilotlight.core.staging import stage


def append(job, path):
    with open(path, 'a') as file:
        file.write('x')


def wait_for(job, path):
    while not os.path.exists(path):
        job.progress('waiting', 1, 4)
        job.sleep(0.01)


def stage_file(job, path):
    with open_folder(path) as near, stage(job, near).create_file('staged') as file:
        file.write(b'staged')


def fail(job, code):
    raise JobError(code, name='shop')


def read(job, path):
    folder, name = open_target(path)
    with folder, folder.open_file(name) as file:
        return file.read().decode()


def root_password(job):
    return panel_records.decrypt(job, 'config', panel_records.find(job, 'config', id=1))['mysql_root']


STEPS = {
    'append': append,
    'waitFor': wait_for,
    'stage': stage_file,
    'fail': fail,
    'read': read,
    'rootPassword': root_password,
    'commit': lambda job: job.commit(),
    'lock': lambda job, name: job.lock(name),
    'journal': lambda job, steps, result: job.journal({'steps': steps, 'result': result}),
    'program': lambda job, *argv: run_program(job, argv).output,
    'space': lambda job, path, size: require_space(path, size),
    'crash': lambda job, text: int(text),
}


def run(job, params):
    return [STEPS[name](job, *arguments) for name, *arguments in params['steps']]


def recover(job, journal):
    run(job, journal)
    return journal['result']
