"""Every router of the API."""

from fastapi import APIRouter

from tidemark.appointments import router as appointments
from tidemark.audit_log import router as audit_log
from tidemark.auth import router as auth
from tidemark.auth.access import ProtectedRouter
from tidemark.billing import router as billing
from tidemark.charts import router as charts
from tidemark.considerations import router as considerations
from tidemark.drugs import router as drugs
from tidemark.exports import router as exports
from tidemark.files import router as files
from tidemark.health import router as health
from tidemark.intake import router as intake
from tidemark.kits import router as kits
from tidemark.offices import router as offices
from tidemark.organizations import router as organizations
from tidemark.patients import router as patients
from tidemark.payers import router as payers
from tidemark.production import router as production
from tidemark.rates import router as rates
from tidemark.schedule import router as schedule
from tidemark.sign_in import router as sign_in
from tidemark.staff import router as staff
from tidemark.submissions import router as submissions
from tidemark.substances import router as substances
from tidemark.superbills import router as superbills
from tidemark.templates import router as templates
from tidemark.workflows import router as workflows

PUBLIC_ROUTERS: list[APIRouter] = [auth.public_router, health.public_router, sign_in.public_router]

PROTECTED_ROUTERS: list[ProtectedRouter] = [
    appointments.router,
    audit_log.router,
    auth.router,
    billing.router,
    charts.router,
    considerations.router,
    drugs.router,
    exports.router,
    files.router,
    intake.router,
    kits.router,
    offices.router,
    organizations.router,
    patients.router,
    payers.router,
    production.router,
    rates.router,
    schedule.router,
    staff.router,
    submissions.router,
    substances.router,
    superbills.router,
    templates.router,
    workflows.router,
]
