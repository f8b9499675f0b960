from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tidemark.auth.models import UserSession
from tidemark.auth.sessions import IDLE_TIMEOUT
from tidemark.core.clock import get_current_time
from tidemark.sign_in.models import EmailCode, RateLimitWindow

# A request in progress, or a late repeat of one, can still need a row that has just expired.
GRACE_PERIOD = timedelta(hours=1)


def purge_expired_sign_in_records(db: Session) -> None:
    """Delete expired sessions, codes and rate-limit windows. Devices stay: the audit log names them."""
    cutoff = get_current_time() - GRACE_PERIOD
    db.execute(delete(UserSession).where(UserSession.last_active_at < cutoff - IDLE_TIMEOUT))
    db.execute(delete(EmailCode).where(EmailCode.expires_at < cutoff))
    db.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at < cutoff))
