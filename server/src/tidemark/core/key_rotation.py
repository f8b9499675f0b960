"""Re-encrypts files and columns with the first key.

Each file and each batch of rows changes atomically, and values that already use the first key are
skipped, so a run is safe to interrupt and repeat.
"""

from contextlib import suppress
from typing import Any

from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import Column, Engine, LargeBinary, MetaData, select, tuple_, type_coerce, update

from tidemark.adapters.file_storage import FileStorage
from tidemark.core.encrypted_columns import ENCRYPTED_TYPES
from tidemark.core.encryption import create_cipher
from tidemark.core.settings import EncryptionSettings

BATCH_SIZE = 200


class KeyRotation:
    def __init__(self, settings: EncryptionSettings) -> None:
        self._cipher = create_cipher(settings)
        self._first_key = Fernet(settings.encryption_keys[0].get_secret_value())
        self.file_count = 0
        self.value_count = 0
        self.unreadable_locations: list[str] = []

    def rotate_files(self, storage: FileStorage) -> None:
        for storage_key in storage.list_keys():
            if ciphertext := self._rotate_ciphertext(storage.read_file(storage_key), storage_key):
                storage.write_file(storage_key, ciphertext)
                self.file_count += 1

    def rotate_columns(self, engine: Engine, metadata: MetaData) -> None:
        for table in metadata.tables.values():
            for column in table.columns:
                if isinstance(column.type, ENCRYPTED_TYPES):
                    self._rotate_column(engine, column)

    def _rotate_column(self, engine: Engine, column: Column[Any]) -> None:
        with engine.connect() as connection:
            rows = connection.execute(select(*column.table.primary_key).where(column.is_not(None)))
            for batch in rows.partitions(BATCH_SIZE):
                self._rotate_rows(engine, column, [tuple(row) for row in batch])

    def _rotate_rows(self, engine: Engine, column: Column[Any], primary_keys: list[tuple[Any, ...]]) -> None:
        key_columns = list(column.table.primary_key)
        # The row locks keep a concurrent edit from being overwritten with its old value.
        query = (
            select(type_coerce(column, LargeBinary), *key_columns)
            .where(tuple_(*key_columns).in_(primary_keys))
            .with_for_update()
        )
        with engine.begin() as connection:
            for old_ciphertext, *primary_key in connection.execute(query).all():
                location = f"{column} of row {', '.join(map(str, primary_key))}"
                if ciphertext := self._rotate_ciphertext(old_ciphertext, location):
                    connection.execute(
                        update(column.table)
                        .where(tuple_(*key_columns) == tuple(primary_key))
                        .values({column: type_coerce(ciphertext, LargeBinary)})
                    )
                    self.value_count += 1

    def _rotate_ciphertext(self, ciphertext: bytes, location: str) -> bytes | None:
        """Return None if `ciphertext` already uses the first key, or if no key decrypts it."""
        with suppress(InvalidToken):
            self._first_key.decrypt(ciphertext)
            return None
        try:
            return self._cipher.rotate(ciphertext)
        except InvalidToken:
            self.unreadable_locations.append(location)
            return None
