"""`PaymentGateway` for a Hyperswitch server that the operator hosts."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

import httpx
from pydantic import AliasChoices, AliasPath, BaseModel, Field, ValidationError

from tidemark.adapters.payment_gateway import (
    LINK_LIFETIME,
    GatewayError,
    GatewayOrder,
    GatewayRejectionError,
    GatewayResult,
    GatewayStatus,
)

# Below the app's 15-second request timeout, so that the app receives the unknown outcome.
REQUEST_TIMEOUT_SECONDS = 8
NOT_FOUND_CODE = "HE_02"
INVALID_REQUEST_CODE_PREFIX = "IR_"

# Any other status may still move money or needs the operator's review, so it counts as PROCESSING.
STATUSES = {
    "succeeded": GatewayStatus.SUCCEEDED,
    "failed": GatewayStatus.DECLINED,
    "cancelled": GatewayStatus.CANCELLED,
    "cancelled_post_capture": GatewayStatus.CANCELLED,
    "expired": GatewayStatus.EXPIRED,
    "requires_payment_method": GatewayStatus.AWAITING_PAYER,
    "requires_confirmation": GatewayStatus.AWAITING_PAYER,
    "requires_customer_action": GatewayStatus.AWAITING_PAYER,
}

BodyT = TypeVar("BodyT", bound=BaseModel)


class RecordNotFoundError(GatewayRejectionError):
    """Hyperswitch itself answered 404. The 404 of a proxy in front of it proves nothing."""


class ErrorBody(BaseModel):
    code: str = Field(validation_alias=AliasChoices("code", AliasPath("error", "code")))


class ResultBody(BaseModel):
    """A payment or a refund."""

    status: str
    link_url: str | None = Field(None, validation_alias=AliasPath("payment_link", "link"))
    brand: str | None = Field(None, validation_alias=AliasPath("payment_method_data", "card", "card_network"))
    last4: str | None = Field(None, validation_alias=AliasPath("payment_method_data", "card", "last4"))
    payment_method_id: str | None = None
    setup_future_usage: str | None = None
    customer_acceptance: dict[str, object] | None = None
    manual_retry_allowed: bool | None = None

    def build_result(self) -> GatewayResult:
        has_consent = self.customer_acceptance is not None and self.setup_future_usage == "off_session"
        return GatewayResult(
            status=STATUSES.get(self.status, GatewayStatus.PROCESSING),
            link_url=self.link_url,
            card_brand=self.brand,
            card_last4=self.last4,
            consented_card_token=self.payment_method_id if has_consent else None,
            can_payer_retry=bool(self.manual_retry_allowed),
        )


@dataclass(frozen=True)
class HyperswitchGateway:
    base_url: str
    timeout_seconds: float = REQUEST_TIMEOUT_SECONDS

    def create_payment_link(
        self, api_key: str, order: GatewayOrder, seller_name: str, consent_text: str | None
    ) -> GatewayResult:
        link_config = {"seller_name": seller_name}
        body = _build_payment_body(order)
        if consent_text is not None:
            link_config |= {"custom_message_for_card_terms": consent_text, "show_card_terms": "always"}
            body["setup_future_usage"] = "off_session"
        body |= {
            "payment_link": True,
            "payment_link_config": link_config,
            "session_expiry": int(LINK_LIFETIME.total_seconds()),
        }
        return self._send_request(api_key, "POST", "/payments", body)

    def cancel_payment_link(self, api_key: str, payment_id: UUID) -> GatewayResult:
        try:
            return self._send_request(api_key, "POST", f"/payments/{payment_id}/cancel", {})
        except GatewayRejectionError:
            return self.get_payment_status(api_key, payment_id)

    def charge_saved_card(self, api_key: str, order: GatewayOrder, card_token: str) -> GatewayResult:
        body = _build_payment_body(order) | {
            "confirm": True,
            "off_session": True,
            "authentication_type": "no_three_ds",
            "recurring_details": {"type": "payment_method_id", "data": card_token},
        }
        return self._send_request(api_key, "POST", "/payments", body)

    def get_payment_status(self, api_key: str, payment_id: UUID) -> GatewayResult:
        return self._fetch_status(api_key, f"/payments/{payment_id}")

    def refund_payment(
        self, api_key: str, refund_id: UUID, payment_id: UUID, amount_cents: int
    ) -> GatewayResult:
        body = {"refund_id": str(refund_id), "payment_id": str(payment_id), "amount": amount_cents}
        return self._send_request(api_key, "POST", "/refunds", body)

    def get_refund_status(self, api_key: str, refund_id: UUID) -> GatewayResult:
        return self._fetch_status(api_key, f"/refunds/{refund_id}")

    def _fetch_status(self, api_key: str, path: str) -> GatewayResult:
        try:
            return self._send_request(api_key, "GET", f"{path}?force_sync=true")
        except RecordNotFoundError:
            return GatewayResult(GatewayStatus.NOT_FOUND)

    def _send_request(
        self, api_key: str, method: str, path: str, body: dict[str, object] | None = None
    ) -> GatewayResult:
        url = self.base_url.rstrip("/") + path
        try:
            response = httpx.request(
                method, url, json=body, headers={"api-key": api_key}, timeout=self.timeout_seconds
            )
        except httpx.HTTPError as error:
            raise GatewayError(f"{method} {path} failed with {type(error).__name__}") from None
        if not response.is_success:
            raise _build_error(response)
        return _parse_body(response, ResultBody).build_result()


def _build_payment_body(order: GatewayOrder) -> dict[str, object]:
    return {
        "payment_id": str(order.payment_id),
        "amount": order.amount_cents,
        "currency": "USD",
        "capture_method": "automatic",
        "customer": {"id": str(order.customer_id)},
    }


def _build_error(response: httpx.Response) -> GatewayError:
    code = _parse_body(response, ErrorBody).code
    message = f"The gateway answered status={response.status_code} with {code=}"
    if response.status_code == HTTPStatus.NOT_FOUND and code == NOT_FOUND_CODE:
        return RecordNotFoundError(message)
    # A duplicate id or a processor's error is also a 4xx, but money may have moved.
    if response.is_client_error and code.startswith(INVALID_REQUEST_CODE_PREFIX):
        return GatewayRejectionError(message)
    return GatewayError(message)


def _parse_body(response: httpx.Response, body_class: type[BodyT]) -> BodyT:
    try:
        return body_class.model_validate_json(response.content)
    except ValidationError:
        raise GatewayError(f"The body with status={response.status_code} is not valid") from None
