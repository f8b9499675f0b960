from tidemark.auth.access import ProtectedRouter

router = ProtectedRouter(prefix="/exports", tags=["exports"])
