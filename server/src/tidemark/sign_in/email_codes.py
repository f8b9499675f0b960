import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.adapters.mailer import MailDeliveryError
from tidemark.auth import sessions
from tidemark.auth.schemas import SignInResponse
from tidemark.core.clock import get_current_time
from tidemark.core.context import AppContext
from tidemark.core.encryption import compute_keyed_hash
from tidemark.core.queries import lock_record
from tidemark.core.settings import Settings
from tidemark.sign_in.errors import ExpiredCodeError, IncorrectCodeError, MailUnavailableError
from tidemark.sign_in.models import EmailCode
from tidemark.sign_in.rate_limits import count_request
from tidemark.sign_in.schemas import EmailStartRequest, EmailVerifyRequest
from tidemark.sign_in.service import commit_failed_sign_in, complete_sign_in, lock_active_user

METHOD = "email"
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5


@dataclass(frozen=True)
class PendingDelivery:
    stored_code: EmailCode
    message: EmailMessage


async def send_code(context: AppContext, request: EmailStartRequest) -> None:
    """Send between two transactions, so that a slow mail server holds no connection or lock."""
    delivery = await context.run_request_transaction(lambda db: _create_code(db, context.settings, request))
    if delivery is None:
        return
    try:
        await context.adapters.mailer.send_message(delivery.message)
    except MailDeliveryError as error:
        await context.run_request_transaction(lambda db: _delete_code(db, delivery.stored_code))
        raise MailUnavailableError(str(error)) from error
    await context.run_request_transaction(lambda db: _expire_older_codes(db, delivery.stored_code))


def verify_code(db: Session, settings: Settings, request: EmailVerifyRequest) -> SignInResponse:
    user = lock_active_user(db, request.email, METHOD)
    stored_code = _match_code(db, user, _hash_code(settings, user, request.code))
    device_token = _derive_device_token(settings, stored_code, request.request_id or uuid4())
    if not stored_code.is_used:
        stored_code.is_used = True
        return complete_sign_in(
            db, settings, user, method=METHOD, device_name=request.device_name, device_token=device_token
        )
    device = sessions.find_device(db, device_token)
    if device is None:
        commit_failed_sign_in(db, user, METHOD)
        raise ExpiredCodeError("code was used by a request with another request_id")
    return sessions.open_sign_in_session(db, settings, device, device_token)


def _create_code(db: Session, settings: Settings, request: EmailStartRequest) -> PendingDelivery | None:
    """Return None if an earlier request with the same `request_id` created a code."""
    user = lock_active_user(db, request.email, METHOD)
    request_id = request.request_id or uuid4()
    if db.scalar(select(EmailCode.id).filter_by(user_id=user.id, request_id=request_id)):
        return None
    count_request(db, settings, f"address:{user.email}", settings.sign_in_limit_per_address)
    code = f"{secrets.randbelow(1_000_000):06d}"
    stored_code = EmailCode(
        user_id=user.id,
        request_id=request_id,
        code_hash=_hash_code(settings, user, code),
        expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    db.add(stored_code)
    return PendingDelivery(stored_code, _build_message(user, code))


def _hash_code(settings: Settings, user: User, code: str) -> str:
    """Include the address, so that correcting a mistyped one invalidates the codes sent to it."""
    return compute_keyed_hash(settings, f"code:{user.email}:{code}")


def _delete_code(db: Session, stored_code: EmailCode) -> None:
    db.execute(delete(EmailCode).where(EmailCode.id == stored_code.id))


def _expire_older_codes(db: Session, newest_code: EmailCode) -> None:
    lock_record(db, User, newest_code.user_id)
    now = get_current_time()
    db.execute(
        update(EmailCode)
        .where(
            EmailCode.user_id == newest_code.user_id,
            EmailCode.expires_at > now,
            EmailCode.expires_at < newest_code.expires_at,
        )
        .values(expires_at=now)
    )


def _match_code(db: Session, user: User, code_hash: str) -> EmailCode:
    # A user has two valid codes while the newer one is being delivered.
    valid_codes = db.scalars(
        select(EmailCode)
        .where(
            EmailCode.user_id == user.id,
            EmailCode.expires_at > get_current_time(),
            EmailCode.attempt_count < MAX_ATTEMPTS,
        )
        .with_for_update()
    ).all()
    for stored_code in valid_codes:
        if hmac.compare_digest(stored_code.code_hash, code_hash):
            return stored_code
    for stored_code in valid_codes:
        stored_code.attempt_count += 1
    commit_failed_sign_in(db, user, METHOD)
    if all(stored_code.is_used for stored_code in valid_codes):
        raise ExpiredCodeError("The account has no valid code")
    raise IncorrectCodeError("code does not match")


def _derive_device_token(settings: Settings, stored_code: EmailCode, request_id: UUID) -> str:
    """A repeat derives the token of the lost response, so neither it nor `request_id` is stored."""
    return compute_keyed_hash(settings, f"device-token:{stored_code.id}:{request_id}")


def _build_message(user: User, code: str) -> EmailMessage:
    message = EmailMessage()
    message["To"] = user.email
    message["Subject"] = "Your Tidemark sign-in code"
    message.set_content(
        f"Your Tidemark code is {code}\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message
