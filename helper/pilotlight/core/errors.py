"""Failures as codes with data. The app words them."""
import errno
from typing import Any, Dict

Json = Dict[str, Any]

CODES_BY_ERRNO = {
    errno.ENOSPC: 'diskFull',
    errno.EDQUOT: 'diskFull',
    errno.ENOENT: 'notFound',
    errno.EEXIST: 'exists',
    errno.ENOTEMPTY: 'exists',
    errno.ENOTDIR: 'notFolder',
    errno.EISDIR: 'notFile',
    errno.EACCES: 'denied',
    errno.EPERM: 'denied',
    errno.EROFS: 'readOnlyDisk',
    errno.ENAMETOOLONG: 'nameTooLong',
    errno.ELOOP: 'linkLoop',
}


class JobError(Exception):
    """An expected failure. Its data reaches the phone and may be stored there, so it holds no secret."""

    def __init__(self, code: str, **data: Any) -> None:
        super().__init__(code)
        self.code = code
        self.data = data


class Cancelled(BaseException):
    """Not an Exception, so that a handler for one item's failure lets it through."""


def describe(error: BaseException) -> Json:
    """Any exception as `{code, data}`, for a job's end or for one item of its result."""
    if isinstance(error, Cancelled):
        return {'code': 'cancelled', 'data': {}}
    if isinstance(error, JobError):
        return {'code': error.code, 'data': error.data}
    if isinstance(error, OSError) and error.errno:
        path = error.filename if error.errno == errno.ENOENT else error.filename2 or error.filename
        data = {'path': path if isinstance(path, str) else '', 'reason': error.strerror}
        return {'code': CODES_BY_ERRNO.get(error.errno, 'system'), 'data': data}
    return {'code': 'crashed', 'data': {'reason': _origin(error)}}


def _origin(error: BaseException) -> str:
    """Leaves out the exception's own text, which can quote a password."""
    place = ''
    trace = error.__traceback__
    while trace:
        module = trace.tb_frame.f_code.co_filename
        if module.startswith('pilotlight'):
            place = f' ({module}:{trace.tb_lineno})'
        trace = trace.tb_next
    return type(error).__name__ + place
