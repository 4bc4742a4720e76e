"""Runs another job, and dies just before its n-th rename, or other call. A rename also writes each journal."""
import os
import signal
from importlib import import_module


def run(job, params):
    call, paths, worker = getattr(os, params['call']), [], os.getpid()

    def counted(path, *others, **options):
        if not str(path).startswith(job.folders.run):
            paths.append(path)
        if len(paths) == params['at']:
            os.kill(worker, getattr(signal, params['signal']))
        call(path, *others, **options)

    setattr(os, params['call'], counted)
    job.name = params['job']
    result = import_module('pilotlight.' + job.name).run(job, params['params'])
    return {'survived': result}
