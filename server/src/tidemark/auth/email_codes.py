import hmac
import secrets
from datetime import timedelta
from email.message import EmailMessage

import anyio.from_thread
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tidemark.accounts.models import User
from tidemark.accounts.service import find_user_by_email
from tidemark.adapters.mailer import MailDeliveryError
from tidemark.auth.errors import (
    ExpiredCodeError,
    IncorrectCodeError,
    MailUnavailableError,
    UnknownAccountError,
)
from tidemark.auth.models import SignInCode
from tidemark.core.clock import get_current_time
from tidemark.core.context import AppContext
from tidemark.core.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5


def send_code(db: Session, context: AppContext, email: str) -> None:
    user = _get_active_user(db, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(context.settings, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    # The upsert's row lock serializes concurrent requests, so the last email holds the valid code.
    db.execute(insert(SignInCode).values(user_id=user.id, **values).on_duplicate_key_update(values))
    try:
        anyio.from_thread.run(context.adapters.mailer.send_message, _build_message(user, code))
    except MailDeliveryError as error:
        raise MailUnavailableError(str(error)) from error


def consume_code(db: Session, settings: Settings, email: str, code: str) -> User:
    user = _get_active_user(db, email)
    stored_code = db.get(SignInCode, user.id, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_ATTEMPTS
    ):
        raise ExpiredCodeError("The account has no valid code")
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(settings, code)):
        stored_code.attempt_count += 1
        # The error rolls the transaction back, and the attempt must still count.
        db.commit()
        raise IncorrectCodeError("code does not match")
    db.delete(stored_code)
    return user


def _get_active_user(db: Session, email: str) -> User:
    user = find_user_by_email(db, email)
    if user is None or not user.is_active:
        raise UnknownAccountError("No active user has this email")
    return user


def _hash_code(settings: Settings, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits can be reversed by enumeration.
    return hmac.new(settings.secret_key.get_secret_value().encode(), code.encode(), "sha256").hexdigest()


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
