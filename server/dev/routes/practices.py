from fastapi import APIRouter, status

from dev.accounts import build_user, load_accounts_by_organization
from dev.sign_in import sign_in_device
from tidemark.accounts.models import Organization, Role
from tidemark.auth.schemas import SignInResponse
from tidemark.core.context import Context, UnscopedDatabase
from tidemark.core.schemas import ApiModel

router = APIRouter()


class PracticeResponse(ApiModel):
    provider: SignInResponse
    second_provider: SignInResponse
    anes_assistant: SignInResponse
    office_staff: SignInResponse
    admin: SignInResponse


@router.post("/practices", status_code=status.HTTP_201_CREATED)
def create_practice(db: UnscopedDatabase, context: Context) -> PracticeResponse:
    """Create an empty organization with every role signed in, so that a flow has data of its own."""
    name, accounts = next(iter(load_accounts_by_organization().items()))
    organization = Organization(name=name)
    db.add(organization)
    db.flush()

    def sign_in_user(role: Role, index: int = 0) -> SignInResponse:
        role_accounts = [account for account in accounts if account.role is role]
        user = build_user(role_accounts[index], organization.id)
        user.email = user.email.replace("@", f".{organization.id.hex[:12]}@")
        return sign_in_device(db, context.settings, user, "Test phone")

    return PracticeResponse(
        provider=sign_in_user(Role.PROVIDER),
        second_provider=sign_in_user(Role.PROVIDER, index=1),
        anes_assistant=sign_in_user(Role.ANES_ASSISTANT),
        office_staff=sign_in_user(Role.OFFICE_STAFF),
        admin=sign_in_user(Role.ADMIN),
    )
