from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.adapters.identity_keys import IdentityProvider
from tidemark.core.column_types import create_binary_string
from tidemark.core.models import TABLE_OPTIONS, Base


class EmailCode(Base):
    """An expired or used code keeps its row, which identifies a repeat of its request."""

    __tablename__ = "email_codes"
    __table_args__ = (UniqueConstraint("user_id", "request_id"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    request_id: Mapped[UUID]
    code_hash: Mapped[str] = mapped_column(String(64))
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)


class LinkedIdentity(Base):
    """The Apple or Google account that signs in as a user."""

    __tablename__ = "linked_identities"
    __table_args__ = (UniqueConstraint("provider", "subject"), TABLE_OPTIONS)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(create_binary_string(255))


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    expires_at: Mapped[datetime]
    request_count: Mapped[int]
