"""Job: finds what must be asked before a zip is unpacked: a password, or the encoding of its names."""
import zipfile
from typing import BinaryIO, List, Optional

from pilotlight.archives.zip_reader import AES, ENCRYPTED, open_zip, seek_data, set_password, undecoded_names
from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.core.paths import open_target

SAMPLE_NAMES = 3


def run(job: Job, params: Json) -> Json:
    folder, name = open_target(params['path'])
    with folder, folder.open_file(name) as file:
        if not zipfile.is_zipfile(file):
            return {'hasPassword': False, 'samples': []}
        with open_zip(file) as archive:
            names = undecoded_names(archive)
            locked = [entry for entry in archive.infolist() if entry.flag_bits & ENCRYPTED]
            if locked and 'password' in params:
                _try_password(archive, file, locked[0], params)
    samples = [{'encoding': encoding, 'names': _sample(names, encoding)} for encoding in params['encodings']]
    return {'hasPassword': bool(locked), 'samples': [sample for sample in samples if sample['names']]}


def _try_password(archive: zipfile.ZipFile, file: BinaryIO, entry: zipfile.ZipInfo, params: Json) -> None:
    set_password(archive, params['password'], params.get('encoding'))
    if entry.compress_type == AES:
        from pilotlight.archives.zip_aes import read_keys
        seek_data(file, entry)
        read_keys(file, entry, archive.pwd or b'')
        return
    # Only its header is read, so a method that zipfile lacks must not matter.
    entry.compress_type = zipfile.ZIP_STORED
    try:
        archive.open(entry).close()
    except RuntimeError:
        raise JobError('wrongPassword')


def _sample(names: List[bytes], encoding: str) -> Optional[List[str]]:
    """None if the names cannot be in this encoding. With UTF-8 their bytes are kept, which always works."""
    try:
        paths = [name.decode(encoding, 'replace' if encoding == 'utf-8' else 'strict') for name in names]
    except UnicodeDecodeError:
        return None
    return paths[:SAMPLE_NAMES]
