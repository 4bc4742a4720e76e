"""Says how a restore would go and, given a file to import, what that holds. It changes nothing."""

from pilotlight.core.errors import JobError, Json
from pilotlight.core.job import Job
from pilotlight.mysql.by_swap import can_make_scratch
from pilotlight.mysql.catalog import read_tables
from pilotlight.mysql.database import open_database
from pilotlight.mysql.objects import count_kinds
from pilotlight.mysql.sql_file import SqlFile


def run(job: Job, params: Json) -> Json:
    database = open_database(job, params['database'])
    if database.server.is_replica():
        raise JobError('replica')
    plan: Json = {
        'replicas': database.server.connected_replicas(),
        'way': 'swap' if can_make_scratch(database) else 'inPlace',
    }
    if 'path' not in params:
        return plan

    file = SqlFile(job, database, params['path'], is_import=True, must_be_complete=False)
    contents = file.survey()
    live = {*read_tables(database.server, database.name)}
    others = contents.lacked(live)
    return {
        **plan,
        'way': 'patch' if contents.is_patch else plan['way'],
        'file': {
            'fingerprint': file.source.fingerprint,
            'sizeBytes': file.source.size,
            'sqlBytes': contents.sql_bytes,
            'format': file.source.format,
            'tool': contents.tool,
            'serverVersion': contents.server_version,
            'sourceName': next((name for name in contents.databases if name != database.name), None),
            'isComplete': contents.is_complete,
            'statements': contents.statements,
            'tables': sorted(contents.tables),
            'counts': count_kinds(kind for kind, _ in contents.objects),
            'replacedTables': sorted(live - others),
            'otherTables': sorted(others),
            'adaptations': contents.adaptations,
        },
    }
