from http import HTTPStatus
from uuid import UUID

from tidemark.core.errors import DomainError


class BillingError(DomainError):
    """A refusal that moved no money. The app treats a 5xx status as an unknown outcome."""

    status = HTTPStatus.CONFLICT


class AmountChangedError(BillingError):
    code = "amountChanged"


class PaymentUnconfirmedError(BillingError):
    code = "paymentUnconfirmed"


class IdempotencyKeyReusedError(BillingError):
    code = "idempotencyKeyReused"

    def __init__(self, idempotency_key: UUID) -> None:
        super().__init__(f"idempotency_key={idempotency_key} belongs to a different request")


class PaymentRequestExpiredError(BillingError):
    code = "paymentRequestExpired"


class GatewayNotConfiguredError(BillingError):
    code = "gatewayNotConfigured"


class GatewayUnreachableError(BillingError):
    code = "gatewayUnreachable"


class GatewayKeyRejectedError(BillingError):
    code = "gatewayKeyRejected"


class GatewayInUseError(BillingError):
    code = "gatewayInUse"


class NoSavedCardError(BillingError):
    code = "noSavedCard"


class LinkAlreadyOpenError(BillingError):
    code = "linkAlreadyOpen"


class LinkAlreadyPaidError(BillingError):
    code = "linkAlreadyPaid"


class LinkNotCancelledError(BillingError):
    code = "linkNotCancelled"


class LinkClosedError(BillingError):
    code = "linkClosed"


class InvoiceClosedError(BillingError):
    code = "invoiceClosed"
