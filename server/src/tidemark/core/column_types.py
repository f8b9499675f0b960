from collections.abc import Callable
from datetime import UTC, datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import JSON, Dialect, String, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME

ValueT = TypeVar("ValueT")


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC."""

    # DATETIME(0) rounds 10:04:59.7 up to 10:05:00, which is the next chart column.
    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value={value.isoformat()} has no time zone")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class UuidList(TypeDecorator[list[UUID]]):
    """An ordered list of ids, stored as a JSON array."""

    impl = JSON
    cache_ok = True

    def process_bind_param(self, value: list[UUID] | None, dialect: Dialect) -> list[str]:
        return [str(item) for item in value or []]

    def process_result_value(self, value: list[str] | None, dialect: Dialect) -> list[UUID]:
        return [UUID(item) for item in value or []]


class ValidatedJson(TypeDecorator[ValueT], Generic[ValueT]):
    """A JSON column that `adapter` converts directly from and to text, with no intermediate dictionary."""

    impl = JSON
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[ValueT]) -> None:
        super().__init__(none_as_null=True)
        self.adapter = adapter

    def bind_processor(self, dialect: Dialect) -> Callable[..., str]:
        return lambda value: self.adapter.dump_json(value).decode()

    def result_processor(self, dialect: Dialect, coltype: object) -> Callable[[str], ValueT]:
        return self.adapter.validate_json


def create_binary_string(length: int) -> String:
    """A VARCHAR that compares exactly. The default collation ignores case and accents."""
    return String(length, collation="utf8mb4_bin")
