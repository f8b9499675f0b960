"""Every router of the API."""

from fastapi import APIRouter

from tidemark.appointments import router as appointments
from tidemark.auth import router as auth
from tidemark.auth.access import ProtectedRouter
from tidemark.charts import router as charts
from tidemark.drugs import router as drugs
from tidemark.exports import router as exports
from tidemark.health import router as health
from tidemark.kits import router as kits
from tidemark.offices import router as offices
from tidemark.patients import router as patients
from tidemark.schedule import router as schedule
from tidemark.staff import router as staff
from tidemark.submissions import router as submissions

PUBLIC_ROUTERS: list[APIRouter] = [auth.public_router, health.public_router]

PROTECTED_ROUTERS: list[ProtectedRouter] = [
    appointments.router,
    auth.router,
    charts.router,
    drugs.router,
    exports.router,
    kits.router,
    offices.router,
    patients.router,
    schedule.router,
    staff.router,
    submissions.router,
]
