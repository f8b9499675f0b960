from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.adapters.identity_keys import IdentityProvider
from tidemark.auth.schemas import SignInResponse
from tidemark.core.context import AppContext
from tidemark.core.encryption import generate_token
from tidemark.sign_in.errors import IdentityMismatchError, UnverifiedEmailError
from tidemark.sign_in.identity_tokens import Identity, verify_identity_token
from tidemark.sign_in.models import LinkedIdentity
from tidemark.sign_in.schemas import IdentitySignInRequest
from tidemark.sign_in.service import check_active, commit_failed_sign_in, complete_sign_in, lock_active_user


async def sign_in_with_identity(
    context: AppContext, provider: IdentityProvider, request: IdentitySignInRequest
) -> SignInResponse:
    identity = await verify_identity_token(context, provider, request.id_token, request.nonce)

    def sign_in_user(db: Session) -> SignInResponse:
        user = _find_linked_user(db, identity) or _link_by_email(db, identity)
        return complete_sign_in(
            db,
            context.settings,
            user,
            method=provider.value,
            device_name=request.device_name,
            device_token=generate_token(),
        )

    return await context.run_request_transaction(sign_in_user)


def _find_linked_user(db: Session, identity: Identity) -> User | None:
    user = db.scalar(
        select(User)
        .join(LinkedIdentity)
        .where(LinkedIdentity.provider == identity.provider, LinkedIdentity.subject == identity.subject)
    )
    if user is not None:
        check_active(db, user, identity.provider.value)
    return user


def _link_by_email(db: Session, identity: Identity) -> User:
    if identity.verified_email is None:
        raise UnverifiedEmailError("id_token has no verified email")
    user = lock_active_user(db, identity.verified_email, identity.provider.value)
    link = db.get(LinkedIdentity, (user.id, identity.provider))
    if link is None:
        db.add(LinkedIdentity(user_id=user.id, provider=identity.provider, subject=identity.subject))
    elif link.subject != identity.subject:
        commit_failed_sign_in(db, user, identity.provider.value)
        raise IdentityMismatchError(f"The user is linked to another subject of provider={identity.provider}")
    return user
