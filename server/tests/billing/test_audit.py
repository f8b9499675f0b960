from sqlalchemy import select

from tidemark.audit.models import AuditAction, AuditEvent


def test_every_payment_action_is_audited(card_case, practice):
    card_case.send_invoice()
    card_case.post_invoice_action("void")
    card_case.pay_overage()
    card_case.refund_payment(card_case.get_last_payment(), 100)

    query = select(AuditEvent.resource).filter_by(org_id=practice.id, action=AuditAction.PAYMENT)
    with practice.context.session_factory() as db:
        resources = db.scalars(query.order_by(AuditEvent.id)).all()

    assert resources == ["depositPayment", "invoice", "invoiceVoid", "overagePayment", "overageRefund"]
