"""The head of the packed program: imports each module from the text that the packer appends."""
import binascii
import sys
import zlib
from importlib.machinery import ModuleSpec
from types import ModuleType
from typing import Any, Dict, Optional


class PackedModules:
    """Unpacks a module only when it is imported, so start-up does not grow with the program."""

    def __init__(self, sources: Dict[str, str]) -> None:
        self.sources = sources

    def find_spec(self, name: str, path: object = None, target: object = None) -> Optional[ModuleSpec]:
        loader: Any = self
        return ModuleSpec(name, loader, is_package=True) if name in self.sources else None

    def create_module(self, spec: ModuleSpec) -> None:
        return None

    def exec_module(self, module: ModuleType) -> None:
        source = zlib.decompress(binascii.a2b_base64(self.sources[module.__name__]))
        exec(compile(source, module.__name__, 'exec'), module.__dict__)


def start(sources: Dict[str, str]) -> None:
    sys.meta_path.insert(0, PackedModules(sources))
    from pilotlight.core.main import main
    sys.exit(main(sys.argv))
