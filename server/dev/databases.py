"""Creates and drops the databases of development and tests."""

import os

from sqlalchemy import NullPool, create_engine, make_url

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/tidemark_dev"


def get_database_url(suffix: str = "") -> str:
    """Return `DATABASE_URL`, or the default, with `suffix` appended to the database's name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    _execute_on_server(
        database_url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci"
    )


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name}")


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.begin() as connection:
        connection.exec_driver_sql(statement_template.format(name=quoted_name))
