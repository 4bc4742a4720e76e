"""Job: finds how each site's access log is written, by the name of the site's config file."""
import os
from typing import Dict, Iterator, Set

from pilotlight.core.errors import Json
from pilotlight.core.job import Job
from pilotlight.webserver.directives import Directive, apache_directives, nginx_directives

NGINX_COMBINED = (
    '$remote_addr - $remote_user [$time_local] "$request" $status $body_bytes_sent '
    '"$http_referer" "$http_user_agent"'
)


def run(job: Job, params: Json) -> Json:
    formats = {'combined': NGINX_COMBINED}
    chosen: Dict[str, str] = {}
    rewriting: Set[str] = set()
    for vhost, name, words in _directives(job):
        if name == 'log_format' and words:
            formats[words[0]] = ''.join(word for word in words[1:] if not word.startswith('escape='))
        elif name == 'logformat' and len(words) > 1:
            formats[words[1]] = words[0]
        elif name in ('set_real_ip_from', 'remoteipheader'):
            rewriting.add(vhost)
        elif name in ('access_log', 'customlog') and vhost and words and _is_file(words[0]):
            chosen.setdefault(vhost, [*words, 'combined'][1])
    return {
        os.path.basename(vhost): {
            'path': vhost,
            # Apache also takes a format in place of its name.
            'format': formats.get(name, name),
            'rewritesAddress': bool(rewriting & {vhost, ''}),
        }
        for vhost, name in chosen.items()
    }


def _directives(job: Job) -> Iterator[Directive]:
    """Where both are installed, nginx is in front."""
    nginx, apache = job.folders.path('/www/server/nginx/conf'), job.folders.path('/www/server/apache')
    if os.path.exists(f'{nginx}/nginx.conf'):
        return nginx_directives(nginx, [f'{nginx}/nginx.conf'])
    return apache_directives(apache, [f'{apache}/conf/httpd.conf'])


def _is_file(target: str) -> bool:
    """Not `off`, a pipe, or the syslog socket of the panel's statistics."""
    return target.startswith('/') and target != os.devnull
