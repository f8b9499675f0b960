"""Fixed-window counters in the database, so that every process enforces the same limit."""

import math
from datetime import timedelta

from fastapi import Request
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tidemark.core.clock import get_current_time
from tidemark.core.context import Context
from tidemark.core.encryption import compute_keyed_hash
from tidemark.core.queries import lock_record
from tidemark.core.settings import Settings
from tidemark.sign_in.errors import RateLimitedError
from tidemark.sign_in.models import RateLimitWindow

WINDOW_DURATION = timedelta(minutes=15)


def count_request(db: Session, settings: Settings, key: str, limit: int) -> None:
    """Raise `RateLimitedError` if the current window of `key` already holds `limit` requests."""
    now = get_current_time()
    key_hash = compute_keyed_hash(settings, key)
    db.execute(
        insert(RateLimitWindow)
        .values(key_hash=key_hash, expires_at=now + WINDOW_DURATION, request_count=0)
        .on_duplicate_key_update(key_hash=key_hash)
    )
    window = lock_record(db, RateLimitWindow, key_hash)
    if window.expires_at <= now:
        window.expires_at = now + WINDOW_DURATION
        window.request_count = 0
    if window.request_count >= limit:
        raise RateLimitedError(math.ceil((window.expires_at - now).total_seconds()))
    window.request_count += 1


async def limit_client_requests(request: Request, context: Context) -> None:
    """Count in a separate transaction, so that a refused sign-in counts too."""
    settings = context.settings
    key = f"client:{request.client.host if request.client else 'unknown'}"
    await context.run_request_transaction(
        lambda db: count_request(db, settings, key, settings.sign_in_limit_per_client)
    )
