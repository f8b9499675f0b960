from tidemark.billing.errors import AmountChangedError, PaymentRequestExpiredError, PaymentUnconfirmedError
from tidemark.billing.ledger import Ledger
from tidemark.billing.schemas import MoneyRequest
from tidemark.core.clock import get_current_time


def check_confirmation(
    ledger: Ledger, request: MoneyRequest, confirmed_cents: int, current_cents: int | None
) -> None:
    """Refuse `request` unless what its user confirmed is still true. `ledger` must be locked."""
    if request.expires_at is not None and get_current_time() > request.expires_at:
        raise PaymentRequestExpiredError(f"expires_at={request.expires_at.isoformat()} has passed")
    if ledger.has_unconfirmed_payment:
        raise PaymentUnconfirmedError(f"Appointment with id={ledger.appointment.id} has an unsettled payment")
    if confirmed_cents != current_cents:
        raise AmountChangedError(f"{confirmed_cents=} does not match {current_cents=}")
