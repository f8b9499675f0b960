"""Organizations and their users, and the state that the other seed modules share."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from uuid import NAMESPACE_OID, UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session
from tzlocal import get_localzone_name

from dev.accounts import Account, build_user
from tidemark.accounts.models import Organization, Role, User
from tidemark.adapters.file_storage import FileStorage
from tidemark.core.clock import get_current_time
from tidemark.core.database import scope_to_organization
from tidemark.core.models import JsonObject
from tidemark.core.queries import insert_once

MAIN_DETAILS: JsonObject = {
    "address": "2200 Bayside Parkway, Suite 140",
    "phone": "(415) 555-0142",
    "email": "bayside@example.com",
    "tax_id": "00-4815162",
    "preop_checklist_enabled": True,
}
SECOND_DETAILS: JsonObject = {
    "address": "75 Summit Ridge Road",
    "phone": "(303) 555-0177",
    "email": "summit@example.com",
    "tax_id": "00-2718281",
}


@dataclass(frozen=True)
class Practice:
    """One organization being seeded. `db` is scoped to it."""

    db: Session
    files: FileStorage
    org_id: UUID
    providers: list[User]
    assistants: list[User]
    zone: ZoneInfo
    now: datetime

    @property
    def today(self) -> date:
        return self.get_local_date(self.now)

    @property
    def day_start(self) -> datetime:
        return self.build_instant(self.today, time.min)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def derive_id(self, *key_parts: object) -> UUID:
        """Return the same id on every run, which is how a run recognizes existing records."""
        return uuid5(self.org_id, "/".join(map(str, key_parts)))

    def build_instant(self, local_date: date, local_time: time) -> datetime:
        return datetime.combine(local_date, local_time, self.zone).astimezone(UTC)


def seed_practice(
    db: Session, files: FileStorage, name: str, accounts: list[Account], details: JsonObject
) -> Practice:
    org_id = uuid5(NAMESPACE_OID, name)
    insert_once(db, Organization(id=org_id, name=name, **details), org_id)
    scope_to_organization(db, org_id)
    users_by_role: dict[Role, list[User]] = {role: [] for role in Role}
    for account in accounts:
        user = build_user(account, org_id)
        user.id = uuid5(org_id, account.email)
        user.invited_at = get_current_time()
        users_by_role[account.role].append(insert_once(db, user, user.id))
    return Practice(
        db=db,
        files=files,
        org_id=org_id,
        providers=users_by_role[Role.PROVIDER],
        assistants=users_by_role[Role.ANES_ASSISTANT],
        zone=ZoneInfo(get_localzone_name() or "UTC"),
        now=get_current_time().replace(second=0, microsecond=0),
    )
