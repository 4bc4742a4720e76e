"""Runs another job, and dies just before its n-th call of a function. Journals and exchanges are renames."""
import os
import signal
from importlib import import_module

from pilotlight.files import merge


def run(job, params):
    call, paths, worker = getattr(os, params['call']), [], os.getpid()

    def count(path):
        if not str(path).startswith(job.folders.run):
            paths.append(path)
        if len(paths) == params['at']:
            os.kill(worker, getattr(signal, params['signal']))

    def counted(path, *others, **options):
        count(path)
        call(path, *others, **options)

    def exchange(*arguments):
        count('')
        return exchanging(*arguments)

    if params['call'] == 'rename':
        exchanging, merge.exchange = merge.exchange, exchange
    setattr(os, params['call'], counted)
    job.name = params['job']
    result = import_module('pilotlight.' + job.name).run(job, params['params'])
    return {'survived': result}
