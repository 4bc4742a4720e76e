"""Asks this server, and never another, for a site's front page, or another of its addresses."""
import re
import socket
import time
from contextlib import closing
from fnmatch import fnmatchcase
from http.client import HTTPConnection, HTTPException, HTTPResponse
from typing import Dict, Optional, Tuple
from urllib.parse import quote, urljoin, urlsplit

from pilotlight.core.errors import JobError, Json
from pilotlight.sites.vhost import Listener, Vhost

PATIENCE_SECONDS = 10
MOST_REDIRECTS = 10
MOST_BODY_BYTES = 2 * 1024 * 1024
ENDING_BYTES = 3000
USUAL_PORTS = {'http': 80, 'https': 443}
# Web firewalls turn away a visitor that does not look like a browser.
HEADERS = {'User-Agent': 'Mozilla/5.0 (compatible; Pilotlight)', 'Accept': 'text/html,*/*'}


def visit(vhost: Vhost, address: Optional[str]) -> Json:
    """Follows redirects for as long as they stay on this site, since one to https says nothing of PHP."""
    url = address if address and _listener_for(vhost, address) else _front_page(vhost)
    listener = _listener_for(vhost, url) or vhost.listeners[0]
    cookies: Dict[str, str] = {}
    deadline = time.monotonic() + PATIENCE_SECONDS
    try:
        for _ in range(MOST_REDIRECTS):
            started = time.monotonic()
            reply, ending = _get(listener, url, cookies, deadline)
            location = reply.getheader('Location') if reply.status // 100 == 3 else None
            url = urljoin(url, location or '')
            onward = _listener_for(vhost, url) if location else None
            if onward is None:
                return {
                    'status': reply.status,
                    'reason': reply.reason[:40],
                    'ms': round((time.monotonic() - started) * 1000),
                    'redirectHost': urlsplit(url).hostname if location else None,
                    # Where PHP shows its errors, a fatal one ends a page whose status is 200.
                    'ending': ending.decode(errors='replace') if b' on line ' in ending else '',
                }
            listener = onward
        return {'failure': 'loop'}
    except ConnectionRefusedError:
        return {'failure': 'refused'}
    except socket.timeout:
        return {'failure': 'timeout'}
    except (OSError, HTTPException, ValueError):
        return {'failure': 'broken'}


def _front_page(vhost: Vhost) -> str:
    names = [name for name in vhost.names if re.fullmatch(r'(\*\.)?[\w.-]+', name, re.ASCII)]
    if not names or not vhost.listeners:
        raise JobError('siteWithoutAddress')
    host = min(names, key=lambda name: name.startswith('*')).replace('*', 'www')
    _, port, scheme = vhost.listeners[0]
    return f'{scheme}://{host}/' if port == USUAL_PORTS[scheme] else f'{scheme}://{host}:{port}/'


def _listener_for(vhost: Vhost, url: str) -> Optional[Listener]:
    """On a port that the site does not listen on, some other site would answer."""
    parts = urlsplit(url)
    if not any(fnmatchcase(parts.hostname or '', name) for name in vhost.names):
        return None
    wanted = (parts.port or USUAL_PORTS.get(parts.scheme), parts.scheme)
    return next((one for one in vhost.listeners if (one.port, one.scheme) == wanted), None)


def _get(
    listener: Listener, url: str, cookies: Dict[str, str], deadline: float
) -> Tuple[HTTPResponse, bytes]:
    parts = urlsplit(url)
    seconds = max(0.1, deadline - time.monotonic())
    with closing(HTTPConnection(listener.address, listener.port, timeout=seconds)) as connection:
        connection.connect()
        if listener.scheme == 'https':
            import ssl
            # The question is whether the site answers. Its certificate is judged elsewhere.
            context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
            context.check_hostname = False
            context.verify_mode = ssl.CERT_NONE
            connection.sock = context.wrap_socket(connection.sock, server_hostname=parts.hostname)

        headers = {**HEADERS, 'Host': parts.netloc}
        if cookies:
            headers['Cookie'] = '; '.join(cookies.values())
        target = (parts.path or '/') + (parts.query and '?' + parts.query)
        connection.request('GET', quote(target, "%/?=&+:;,@!$'()*~", 'latin-1'), headers=headers)
        reply = connection.getresponse()
        for cookie in reply.headers.get_all('Set-Cookie') or []:
            cookies[cookie.partition('=')[0]] = cookie.partition(';')[0]
        return reply, _read_ending(reply, deadline)


def _read_ending(reply: HTTPResponse, deadline: float) -> bytes:
    ending, size = b'', 0
    while size < MOST_BODY_BYTES and time.monotonic() < deadline:
        try:
            chunk = reply.read1(65536)
        except socket.timeout:
            # A stream that stays open has still answered.
            break
        if not chunk:
            break
        ending, size = (ending + chunk)[-ENDING_BYTES:], size + len(chunk)
    return ending
