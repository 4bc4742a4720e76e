"""Reads a zip entry with WinZip's AES encryption, which neither zipfile nor unzip has."""
import hashlib
import hmac
import struct
import zipfile
from functools import lru_cache
from typing import Any, BinaryIO, Callable, Tuple

from pilotlight.archives.destination import CHUNK_BYTES
from pilotlight.core.errors import JobError

FIELD_START = struct.pack('<HH', 0x9901, 7)
# The key's strength, from 1 to 3, and the entry's true method of compression.
FIELD = struct.Struct('<8xBH')
BLOCK_BYTES, CHECK_BYTES, SIGNATURE_BYTES = 16, 2, 10
ROUNDS = 1000


def open_aes(file: BinaryIO, entry: zipfile.ZipInfo, password: bytes) -> Callable[[int], bytes]:
    """The file stands at the entry's data."""
    key, signing_key = read_keys(file, entry, password)
    plain = zipfile.ZipInfo()
    plain.compress_type, plain.file_size = _field(entry)[1], entry.file_size
    plain.compress_size = entry.compress_size - len(key) // 2 - CHECK_BYTES - SIGNATURE_BYTES
    _verify(file, plain.compress_size, signing_key)
    decrypted: Any = _Decrypted(file, key)
    return zipfile.ZipExtFile(decrypted, 'r', plain).read


def read_keys(file: BinaryIO, entry: zipfile.ZipInfo, password: bytes) -> Tuple[bytes, bytes]:
    size = 8 + 8 * _field(entry)[0]
    derived = hashlib.pbkdf2_hmac('sha1', password, file.read(size // 2), ROUNDS, 2 * size + CHECK_BYTES)
    if derived[2 * size:] != file.read(CHECK_BYTES):
        raise JobError('wrongPassword')
    return derived[:size], derived[size:2 * size]


def _field(entry: zipfile.ZipInfo) -> Tuple[int, int]:
    strength, method = FIELD.unpack_from(entry.extra, entry.extra.find(FIELD_START))
    if strength not in (1, 2, 3):
        raise JobError('zipMethod')
    return strength, method


def _verify(file: BinaryIO, size: int, signing_key: bytes) -> None:
    start, signature = file.tell(), hmac.new(signing_key, digestmod='sha1')
    for done in range(0, size, CHUNK_BYTES):
        signature.update(file.read(min(CHUNK_BYTES, size - done)))
    if signature.digest()[:SIGNATURE_BYTES] != file.read(SIGNATURE_BYTES):
        raise JobError('damagedArchive')
    file.seek(start)


class _Decrypted:
    """Counter mode, but the counter is little-endian and starts at 1, so OpenSSL's own does not fit."""

    def __init__(self, file: BinaryIO, key: bytes) -> None:
        self._file, self._key, self._start = file, key, file.tell()

    def read(self, size: int) -> bytes:
        block, skipped = divmod(self._file.tell() - self._start, BLOCK_BYTES)
        data = self._file.read(size)
        numbers = range(block + 1, block + 2 + (skipped + len(data)) // BLOCK_BYTES)
        counters = b''.join(number.to_bytes(BLOCK_BYTES, 'little') for number in numbers)
        mask = _encrypt(self._key, counters)[skipped:skipped + len(data)]
        return (int.from_bytes(data, 'little') ^ int.from_bytes(mask, 'little')).to_bytes(len(data), 'little')


def _encrypt(key: bytes, blocks: bytes) -> bytes:
    ctypes, openssl = _openssl()
    cipher = getattr(openssl, f'EVP_aes_{8 * len(key)}_ecb')
    cipher.restype = ctypes.c_void_p
    context, output = ctypes.c_void_p(openssl.EVP_CIPHER_CTX_new()), ctypes.create_string_buffer(len(blocks))
    try:
        if not openssl.EVP_EncryptInit_ex(context, ctypes.c_void_p(cipher()), None, key, None):
            raise JobError('zipMethod')
        if not openssl.EVP_EncryptUpdate(context, output, ctypes.byref(ctypes.c_int()), blocks, len(blocks)):
            raise JobError('zipMethod')
    finally:
        openssl.EVP_CIPHER_CTX_free(context)
    return bytes(output.raw)


@lru_cache(maxsize=None)
def _openssl() -> Tuple[Any, Any]:
    """The copy that Python's hashes use. The openssl program would need the key on its command line."""
    try:
        ctypes = __import__('ctypes')
        openssl = ctypes.CDLL(__import__('_hashlib').__file__)
        openssl.EVP_CIPHER_CTX_new.restype = ctypes.c_void_p
    except (ImportError, AttributeError):
        raise JobError('zipMethod')
    return ctypes, openssl
