from functools import lru_cache
from uuid import UUID

from sqlalchemy import Connection, Delete, Engine, Table, Update, create_engine, event, literal
from sqlalchemy.orm import LoaderCriteriaOption, ORMExecuteState, Session, sessionmaker, with_loader_criteria

from tidemark.core.models import UUID_TYPE, OrganizationOwned

REQUEST_CONNECTION_LIMIT = 20
# Sockets and the ingest writer take connections outside the request limit.
SOCKET_CONNECTION_LIMIT = 10


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        database_url,
        # Under REPEATABLE READ, plain reads keep their old snapshot after a FOR UPDATE has waited.
        isolation_level="READ COMMITTED",
        pool_size=REQUEST_CONNECTION_LIMIT,
        max_overflow=SOCKET_CONNECTION_LIMIT,
        pool_pre_ping=True,
        # Bound parameters hold patient data, and exceptions reach the log.
        hide_parameters=True,
    )
    event.listen(engine, "before_execute", _protect_append_only_tables)
    return engine


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    session_factory = sessionmaker(engine, expire_on_commit=False)
    event.listen(session_factory, "do_orm_execute", _filter_by_organization)
    event.listen(session_factory, "transient_to_pending", _stamp_organization)
    return session_factory


def scope_to_organization(db: Session, org_id: UUID) -> None:
    """Restrict every later ORM statement on `db` to the rows of `org_id`."""
    db.info["org_id"] = org_id


def _protect_append_only_tables(_connection: Connection, statement: object, *_arguments: object) -> None:
    if isinstance(statement, Update | Delete):
        table = statement.table
        if isinstance(table, Table) and table.info.get("is_append_only"):
            raise PermissionError(f"table={table.name} is append-only")


def _filter_by_organization(state: ORMExecuteState) -> None:
    if "org_id" not in state.session.info or not (state.is_select or state.is_update or state.is_delete):
        return
    state.statement = state.statement.options(_build_organization_criteria(state.session.info["org_id"]))


@lru_cache(maxsize=1024)
def _build_organization_criteria(org_id: UUID) -> LoaderCriteriaOption:
    # A bare UUID in the lambda would be bound as MariaDB's native type, which matches no row.
    bound_id = literal(org_id, UUID_TYPE)
    return with_loader_criteria(
        OrganizationOwned, lambda model: model.org_id == bound_id, include_aliases=True
    )


def _stamp_organization(db: Session, record: object) -> None:
    if isinstance(record, OrganizationOwned) and "org_id" in db.info:
        record.org_id = db.info["org_id"]
