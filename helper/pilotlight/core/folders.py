"""Where things are on the server. No other module names an absolute path outside /proc and /dev."""
import os


class Folders:
    def __init__(self, program: str) -> None:
        """The program lies in ROOT/run/pilotlight or ROOT/root/.pilotlight. On a server, ROOT is /."""
        self.program = os.path.abspath(program)
        self.root = os.path.normpath(os.path.join(self.program, '../../..'))
        self.run = self.path('/run/pilotlight')
        self.home = self.path('/root/.pilotlight')
        self.server = self.path('/www/server')
        self.panel = self.path('/www/server/panel')
        self.python = self.path('/www/server/panel/pyenv/bin/python3')

    def path(self, usual: str) -> str:
        """The place of a well-known path, such as /etc/init.d/nginx."""
        return os.path.join(self.root, usual.lstrip('/'))

    def private(self, *names: str) -> str:
        """Makes a folder under /root/.pilotlight, which only root can enter and a reboot keeps."""
        path = os.path.join(self.home, *names)
        os.makedirs(path, 0o700, exist_ok=True)
        os.chmod(self.home, 0o700)
        return path
