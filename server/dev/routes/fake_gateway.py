"""The payer's side of the fake gateway, and the switch for its outcomes."""

from html import escape
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Request
from fastapi.responses import HTMLResponse

from dev.fakes.payment_gateway import FakeOutcome, FakePaymentGateway
from tidemark.billing.dependencies import OptionalMerchant
from tidemark.billing.gateway_accounts import require_merchant
from tidemark.core.schemas import ApiModel
from tidemark.pdf.formatting import format_money

router = APIRouter(prefix="/gateway")

CLOSED_TITLE = "This link can no longer be paid"


class OutcomeRequest(ApiModel):
    outcome: FakeOutcome


def get_fake_gateway(request: Request) -> FakePaymentGateway:
    gateway: FakePaymentGateway = request.app.state.context.adapters.payment_gateway
    return gateway


Gateway = Annotated[FakePaymentGateway, Depends(get_fake_gateway)]


@router.put("/outcome", status_code=HTTPStatus.NO_CONTENT)
def set_outcome(request: OutcomeRequest, merchant: OptionalMerchant, gateway: Gateway) -> None:
    """Applies to the signed-in user's organization."""
    gateway.outcomes_by_api_key[require_merchant(merchant).api_key] = request.outcome


@router.get("/links/{payment_id}")
def show_link(payment_id: UUID, gateway: Gateway) -> HTMLResponse:
    if not gateway.is_link_open(payment_id):
        return render_page(CLOSED_TITLE, status=HTTPStatus.GONE)
    link = gateway.links[payment_id]
    consent_field = (
        f'<p><label><input type="checkbox" name="consent"> Save my card. {escape(link.consent_text)}</label>'
        if link.consent_text
        else ""
    )
    button = f"<p><button>Pay {format_money(link.amount_cents)}</button>"
    return render_page(link.seller_name, f'<form method="post"><p>Visa 4242{consent_field}{button}</form>')


@router.post("/links/{payment_id}")
def pay_link(payment_id: UUID, gateway: Gateway, consent: Annotated[bool, Form()] = False) -> HTMLResponse:
    if gateway.pay_link(payment_id, has_consent=consent):
        return render_page("Payment received")
    return render_page(CLOSED_TITLE, status=HTTPStatus.GONE)


def render_page(title: str, body: str = "", status: HTTPStatus = HTTPStatus.OK) -> HTMLResponse:
    return HTMLResponse(
        '<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">'
        f"<title>Fake gateway</title><h1>{escape(title)}</h1>{body}<p>No real money moves.",
        status,
    )
