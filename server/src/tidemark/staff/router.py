from tidemark.accounts.schemas import UserResponse
from tidemark.accounts.service import list_users
from tidemark.auth.access import Database, Member, ProtectedRouter

router = ProtectedRouter(prefix="/staff", tags=["staff"])


@router.get("")
def list_staff(_actor: Member, db: Database) -> list[UserResponse]:
    return [UserResponse.model_validate(user) for user in list_users(db)]
