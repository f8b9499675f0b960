from tidemark.auth.access import ProtectedRouter

router = ProtectedRouter(prefix="/audit-events", tags=["audit"])
