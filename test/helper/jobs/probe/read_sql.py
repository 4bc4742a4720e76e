"""Reads and adapts SQL as for a MySQL 5.7, and gives back what would be sent to it."""
import hashlib
import resource

from pilotlight.sql import reader
from pilotlight.sql.adapter import Adapter
from pilotlight.sql.engine import Engine
from pilotlight.sql.outline import Outline
from pilotlight.sql.source import Source

ENGINE = Engine(50720, False, {'utf8mb4_unicode_520_ci'}, lambda mode: True, True, False)


class Chunked:
    def __init__(self, text, size):
        self.chunks = (text[at:at + size] for at in range(0, len(text), size))

    def files(self):
        yield '', self.chunks


def statements(source):
    return (adapted.statement for adapted in Adapter(ENGINE, 'shop', 'scratch').adapt(source))


def qualifiers(source):
    """With every INSERT's rows in pieces, as those of a long one are."""
    reader.LONGEST_HEAD = 60
    for adapted in Adapter(ENGINE, 'shop', 'scratch').adapt(source):
        outline = Outline(adapted.dialect, adapted.statement.text)
        for piece in adapted.statement.rest or ():
            outline.add(piece)
        yield sorted(outline.tokens().names_before('.'))


def run(job, params):
    if 'cases' in params:
        sources = (Chunked(bytes.fromhex(case['hex']), case['chunkBytes']) for case in params['cases'])
        if params.get('outlines'):
            return [[names for names in qualifiers(source) if names] for source in sources]
        return [[[line, text.hex()] for line, text, _ in statements(source)] for source in sources]

    before = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss
    digest = hashlib.sha256()
    with open(params['path'], 'rb') as file:
        for _, text, rest in statements(Source(file)):
            digest.update(text)
            for piece in rest or ():
                digest.update(piece)
    grown = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss - before
    return {'sha256': digest.hexdigest(), 'grownBytes': grown * 1024}
