"""Clears the served folder that BaoTa noted when it last stopped a site, and would restore at each start."""
import json

from pilotlight.core import panel_records
from pilotlight.core.errors import Json
from pilotlight.core.job import Job


def run(job: Job, params: Json) -> Json:
    site = panel_records.find(job, 'sites', id=params['id'], name=params['name']) or {}
    notes = json.loads(site.get('project_config') or '{}')
    if notes.pop('php_run_path', None):
        with panel_records.connect(job, 'sites') as records:
            query = 'UPDATE sites SET project_config = ? WHERE id = ?'
            records.execute(query, [json.dumps(notes), site['id']])
    return {}
