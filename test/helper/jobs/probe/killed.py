"""Runs another job, and dies just before its n-th rename. Each journal is written by one too."""
import os
import signal
from importlib import import_module


def run(job, params):
    rename, renames = os.rename, []

    def counted(source, target, **options):
        if not target.startswith(job.folders.run):
            renames.append(target)
        if len(renames) == params['at']:
            os.kill(os.getpid(), getattr(signal, params['signal']))
        rename(source, target, **options)

    os.rename = counted
    job.name = params['job']
    result = import_module('pilotlight.' + job.name).run(job, params['params'])
    return {'survived': result}
