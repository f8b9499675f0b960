import pytest

from tidemark.auth.access import Database, ProtectedRouter


def test_protected_router_refuses_an_endpoint_without_a_role():
    def list_records(db: Database) -> None: ...

    with pytest.raises(TypeError, match="endpoint=list_records has no parameter"):
        ProtectedRouter().get("/records")(list_records)
