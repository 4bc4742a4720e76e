"""Job: finds the blocks that the app has written into the sites' configs."""
import glob
import re

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.webserver.directives import read_config

MARKER = re.compile(r'(?m)^[ \t]*#PILOTLIGHT-BLOCK-START (\S+) (\S+)')


def run(job: Job, params: Json) -> Json:
    blocks = [
        {'path': path, 'address': address, 'variable': variable}
        for folder in ('nginx', 'apache')
        for path in sorted(glob.glob(f'{job.folders.panel}/vhost/{folder}/*.conf'))
        for address, variable in sorted(set(MARKER.findall(read_config(path))))
    ]
    return {'blocks': blocks}
