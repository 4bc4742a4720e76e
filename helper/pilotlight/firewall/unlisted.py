"""Job: finds the rules of ufw that open a port and that the panel does not list."""
import re

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.webserver.directives import read_config

# Action, protocol, ports, destination, source ports, source, two profiles if there is any, and direction.
INCOMING = re.compile(
    r'(?m)^### tuple ### (allow|limit)\S* (\w+) ([\d,:]+) \S+ \S+ (\S+)(?: (\S+) \S+)? in(?:_| |$)'
)


def run(job: Job, params: Json) -> Json:
    text = '\n'.join(read_config(job.folders.path(f'/etc/ufw/{name}.rules')) for name in ('user', 'user6'))
    rules = [
        {'ports': ports, 'protocol': protocol, 'source': source, 'profile': profile.replace('%20', ' ')}
        for action, protocol, ports, source, profile in INCOMING.findall(text)
        if profile or action == 'limit'
    ]
    return {'rules': rules}
