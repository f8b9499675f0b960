"""Each organization's API key for the gateway."""

from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tidemark.adapters.payment_gateway import GatewayError, GatewayRejectionError, PaymentGateway
from tidemark.billing.errors import (
    GatewayInUseError,
    GatewayKeyRejectedError,
    GatewayNotConfiguredError,
    GatewayUnreachableError,
)
from tidemark.billing.models import UNSETTLED_STATES, GatewayAccount, Payment
from tidemark.core.queries import insert_once


class Merchant(NamedTuple):
    """One organization's access to the gateway."""

    gateway: PaymentGateway
    api_key: str


def find_merchant(db: Session, gateway: PaymentGateway | None, org_id: UUID) -> Merchant | None:
    account = db.get(GatewayAccount, org_id)
    return Merchant(gateway, account.api_key) if gateway and account else None


def require_merchant(merchant: Merchant | None) -> Merchant:
    if merchant is None:
        raise GatewayNotConfiguredError("PAYMENT_GATEWAY_URL or the organization's API key is not set")
    return merchant


def set_api_key(db: Session, gateway: PaymentGateway | None, org_id: UUID, api_key: str) -> None:
    merchant = require_merchant(Merchant(gateway, api_key) if gateway else None)
    current_merchant = find_merchant(db, gateway, org_id)
    if merchant == current_merchant:
        return
    if not _is_key_accepted(merchant):
        raise GatewayKeyRejectedError("The gateway does not accept api_key")
    # Another account's key would report these payments as not found. A revoked key must stay replaceable.
    if current_merchant and _is_key_accepted(current_merchant):
        _check_all_settled(db)
    account = db.get(GatewayAccount, org_id) or insert_once(db, GatewayAccount(api_key=api_key), org_id)
    account.api_key = api_key


def remove_api_key(db: Session) -> None:
    _check_all_settled(db)
    db.execute(delete(GatewayAccount))


def _check_all_settled(db: Session) -> None:
    if payment_id := db.scalar(select(Payment.id).where(Payment.state.in_(UNSETTLED_STATES)).limit(1)):
        raise GatewayInUseError(f"Payment with id={payment_id} needs the current API key to settle")


def _is_key_accepted(merchant: Merchant) -> bool:
    """Look up a payment that does not exist, which only an accepted key may do."""
    try:
        merchant.gateway.get_payment_status(merchant.api_key, uuid4())
    except GatewayRejectionError:
        return False
    except GatewayError as error:
        raise GatewayUnreachableError(str(error)) from error
    return True
