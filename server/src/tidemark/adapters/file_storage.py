import os
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Protocol

from cryptography.fernet import MultiFernet

TEMPORARY_SUFFIX = ".tmp"


class FileStorage(Protocol):
    """Stores bytes under a relative path that the server generates, never a user."""

    def write_file(self, storage_key: str, content: bytes) -> None: ...

    def read_file(self, storage_key: str) -> bytes:
        """Return the content, or raise `FileNotFoundError`."""

    def list_keys(self) -> Iterator[str]: ...


@dataclass(frozen=True)
class DirectoryFileStorage:
    directory: Path

    def write_file(self, storage_key: str, content: bytes) -> None:
        """Write atomically and durably, because a database row that names the file commits next."""
        path = self.directory / storage_key
        path.parent.mkdir(parents=True, exist_ok=True)
        with NamedTemporaryFile(dir=path.parent, suffix=TEMPORARY_SUFFIX, delete=False) as temporary_file:
            temporary_file.write(content)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        Path(temporary_file.name).replace(path)
        directory_descriptor = os.open(path.parent, os.O_RDONLY)
        try:
            os.fsync(directory_descriptor)
        finally:
            os.close(directory_descriptor)

    def read_file(self, storage_key: str) -> bytes:
        return (self.directory / storage_key).read_bytes()

    def list_keys(self) -> Iterator[str]:
        for path in self.directory.rglob("*"):
            if path.is_file() and path.suffix != TEMPORARY_SUFFIX:
                yield path.relative_to(self.directory).as_posix()


@dataclass(frozen=True)
class EncryptedFileStorage:
    storage: FileStorage
    cipher: MultiFernet

    def write_file(self, storage_key: str, content: bytes) -> None:
        self.storage.write_file(storage_key, self.cipher.encrypt(content))

    def read_file(self, storage_key: str) -> bytes:
        return self.cipher.decrypt(self.storage.read_file(storage_key))

    def list_keys(self) -> Iterator[str]:
        return self.storage.list_keys()
