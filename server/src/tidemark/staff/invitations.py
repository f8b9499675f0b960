from contextlib import suppress
from email.message import EmailMessage
from uuid import UUID

import anyio.from_thread
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization, User
from tidemark.adapters.mailer import MailDeliveryError, Mailer
from tidemark.core.clock import get_current_time
from tidemark.core.queries import get_record, lock_record
from tidemark.staff.errors import InvitationNotSentError, UserInactiveError


def send_first_invitation(db: Session, mailer: Mailer, inviter: User, user_id: UUID) -> None:
    """Send at most one invitation however often it is called. A mail failure leaves `invited_at` null."""
    # Committed now, so that a slow mail server holds none of the request's other locks.
    db.commit()
    user = lock_record(db, User, user_id)
    if user.is_active and user.invited_at is None:
        with suppress(InvitationNotSentError):
            send_invitation(db, mailer, inviter, user_id)


def send_invitation(db: Session, mailer: Mailer, inviter: User, user_id: UUID) -> User:
    user = get_record(db, User, user_id)
    if not user.is_active:
        raise UserInactiveError(f"User with id={user_id} is inactive")
    message = _build_message(get_record(db, Organization, user.org_id), inviter, user)
    try:
        anyio.from_thread.run(mailer.send_message, message)
    except MailDeliveryError as error:
        raise InvitationNotSentError(str(error)) from error
    user.invited_at = get_current_time()
    return user


def _build_message(organization: Organization, inviter: User, user: User) -> EmailMessage:
    message = EmailMessage()
    message["To"] = user.email
    message["Subject"] = "You're invited to Tidemark"
    message.set_content(
        f"Hello {user.display_name},\n\n"
        f"{inviter.display_name} added you to {organization.name} on Tidemark.\n\n"
        f"To get started, open the Tidemark app on your phone or tablet and sign in as {user.email}. "
        "There is no password: we email you a code.\n\n"
        "If you weren't expecting this, you can ignore this email.\n"
    )
    return message
