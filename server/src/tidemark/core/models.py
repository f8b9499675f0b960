import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import JSON, Double, Enum, ForeignKey, MetaData, Uuid
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from tidemark.core.column_types import UtcDateTime, UuidList

JsonObject = dict[str, Any]

# Declared on each table, because some MySQL builds default to the three-byte utf8mb3.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_unicode_ci"}
# MariaDB has a native UUID type and MySQL has none.
UUID_TYPE = Uuid(native_uuid=False)


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    __table_args__: Any = TABLE_OPTIONS

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        datetime: UtcDateTime,
        # FLOAT keeps only six digits.
        float: Double,
        UUID: UUID_TYPE,
        # A VARCHAR takes a new member without a migration.
        enum.Enum: Enum(enum.Enum, native_enum=False, length=40, values_callable=list_enum_values),
        list[UUID]: UuidList,
        list[str]: JSON,
        list[JsonObject]: JSON,
        JsonObject: JSON(none_as_null=True),
    }


class OrganizationOwned:
    """Marks a model whose rows a scoped session filters by, and stamps with, its organization."""

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))


class Versioned:
    """Marks a model that `apply_changes` protects against concurrent edits."""

    version: Mapped[int] = mapped_column(default=1)
