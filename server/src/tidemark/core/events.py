"""Publishes stream events only for transactions that commit."""

from pydantic import BaseModel
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction, sessionmaker

from tidemark.adapters.event_bus import Event, EventBus


def publish_after_commit(db: Session, channel: str, message: BaseModel) -> None:
    publish_json_after_commit(db, channel, [message.model_dump_json()])


def publish_json_after_commit(db: Session, channel: str, messages: list[str]) -> None:
    db.info.setdefault("pending_events", []).extend(Event(channel, message) for message in messages)


def attach_event_bus(session_factory: sessionmaker[Session], event_bus: EventBus) -> None:
    @event.listens_for(session_factory, "after_commit")
    def publish_pending_events(db: Session) -> None:
        # Releasing a savepoint also fires after_commit.
        if "pending_events" in db.info and not db.in_nested_transaction():
            event_bus.publish_events(db.info["pending_events"])

    @event.listens_for(session_factory, "after_transaction_end")
    def clear_pending_events(db: Session, transaction: SessionTransaction) -> None:
        if transaction.parent is None:
            db.info.pop("pending_events", None)
