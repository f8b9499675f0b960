"""Column types for sensitive values. SQL cannot filter or sort by them."""

import json
from typing import Any
from weakref import WeakKeyDictionary

from cryptography.fernet import MultiFernet
from sqlalchemy import Dialect, Engine, TypeDecorator
from sqlalchemy.dialects.mysql import MEDIUMBLOB

# A column type receives only the dialect, of which each engine has its own instance.
_ciphers_by_dialect: WeakKeyDictionary[Dialect, MultiFernet] = WeakKeyDictionary()


def attach_cipher(engine: Engine, cipher: MultiFernet) -> None:
    _ciphers_by_dialect[engine.dialect] = cipher


def _encrypt_text(text: str, dialect: Dialect) -> bytes:
    return _ciphers_by_dialect[dialect].encrypt(text.encode())


def _decrypt_text(ciphertext: bytes, dialect: Dialect) -> str:
    return _ciphers_by_dialect[dialect].decrypt(ciphertext).decode()


class EncryptedText(TypeDecorator[str]):
    impl = MEDIUMBLOB
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else _encrypt_text(value, dialect)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else _decrypt_text(value, dialect)


class EncryptedJson(TypeDecorator[Any]):
    """Like `JSON`, it saves an assigned value but does not track changes made in place."""

    impl = MEDIUMBLOB
    cache_ok = True
    hashable = False

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        return None if value is None else _encrypt_text(json.dumps(value), dialect)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        return None if value is None else json.loads(_decrypt_text(value, dialect))


ENCRYPTED_TYPES = (EncryptedText, EncryptedJson)
