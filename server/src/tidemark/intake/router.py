from tidemark.auth.access import ProtectedRouter

router = ProtectedRouter(tags=["intake"])
