from tidemark.auth.access import ProtectedRouter

router = ProtectedRouter(prefix="/payers", tags=["payers"])
