from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum, TypeDecorator

from tidemark.core.column_types import UtcDateTime
from tidemark.core.database import create_database_engine
from tidemark.core.encrypted_columns import ENCRYPTED_TYPES
from tidemark.core.settings import DatabaseSettings
from tidemark.metadata import load_metadata


def render_item(item_type: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write column types as plain SQL types, so that a revision never imports application code."""
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    if isinstance(item, ENCRYPTED_TYPES):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.MEDIUMBLOB()"
    if isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    if isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


engine = create_database_engine(
    context.config.attributes.get("database_url") or DatabaseSettings().database_url
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
