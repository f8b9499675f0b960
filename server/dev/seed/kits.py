from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from dev.fakes.kit import FakeKitConfig
from dev.seed.case import Case
from dev.seed.charts import get_actor
from dev.seed.offices import MAPLE, get_office_id
from dev.seed.practice import Practice
from tidemark.charts.models import Chart
from tidemark.core.queries import get_record
from tidemark.kits.models import Kit, KitSession
from tidemark.kits.schemas import KitConnectRequest, KitCreateRequest, KitReleaseRequest
from tidemark.kits.service import create_kit, rotate_token
from tidemark.kits.sessions import connect_kit, release_kit

IDLE_KIT_ID = "bayside-kit-1"
FAKE_KIT_ID = "bayside-kit-2"
KIT_NAMES = {IDLE_KIT_ID: "Kit 1", FAKE_KIT_ID: "Kit 2"}


def seed_kits(practice: Practice) -> dict[UUID, str]:
    """Return the id of each provider's kit, by provider id."""
    for kit_id, name in KIT_NAMES.items():
        if practice.db.get(Kit, kit_id) is None:
            create_kit(
                practice.db, KitCreateRequest(id=kit_id, name=name, office_id=get_office_id(practice, MAPLE))
            )
    return {practice.providers[0].id: FAKE_KIT_ID, practice.providers[1].id: IDLE_KIT_ID}


def configure_fake_kit(practice: Practice, chart: Chart) -> FakeKitConfig:
    """Issue a new token, because the database holds only the hash of the previous one."""
    token = rotate_token(practice.db, FAKE_KIT_ID).token
    return FakeKitConfig(kit_id=FAKE_KIT_ID, token=token, started_at=chart.anes_start)


def connect_fake_kit(practice: Practice, case: Case) -> None:
    """Connect at the case's start, or at the end of the kit's latest session if that is later."""
    _release_fake_kit(practice, case)
    latest_end = practice.db.scalar(select(func.max(KitSession.ended_at)).filter_by(kit_id=FAKE_KIT_ID))
    started_at = max(case.anes_start, latest_end or case.anes_start)
    request = KitConnectRequest(chart_id=case.appointment.id, started_at=started_at)
    connect_kit(practice.db, get_actor(practice, case), FAKE_KIT_ID, request)


def _release_fake_kit(practice: Practice, next_case: Case) -> None:
    session = practice.db.scalar(select(KitSession).filter_by(kit_id=FAKE_KIT_ID, ended_at=None))
    if session is None:
        return
    last_reading_at = get_record(practice.db, Kit, FAKE_KIT_ID).last_reading_at or session.started_at
    ended_at = min(last_reading_at + timedelta(seconds=1), next_case.anes_start)
    release_kit(practice.db, FAKE_KIT_ID, KitReleaseRequest(chart_id=session.chart_id, ended_at=ended_at))
