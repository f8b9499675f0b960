"""The test logins, which the app's development entry reads from the same file."""

from random import Random
from uuid import UUID

from pydantic import TypeAdapter

from dev.settings import REPOSITORY_DIRECTORY
from tidemark.accounts.models import Role, User
from tidemark.core.schemas import ApiModel
from tidemark.staff.npi import compute_npi_check_digit


class Account(ApiModel):
    email: str
    display_name: str
    role: Role
    organization: str


def load_accounts_by_organization() -> dict[str, list[Account]]:
    """Return the accounts in file order. The first organization has every role."""
    content = (REPOSITORY_DIRECTORY / "dev" / "accounts.json").read_bytes()
    accounts_by_organization: dict[str, list[Account]] = {}
    for account in TypeAdapter(list[Account]).validate_json(content):
        accounts_by_organization.setdefault(account.organization, []).append(account)
    return accounts_by_organization


def build_user(account: Account, org_id: UUID) -> User:
    user = User(org_id=org_id, email=account.email, display_name=account.display_name, role=account.role)
    if account.role is Role.PROVIDER:
        user.credentials = "DDS, Dentist Anesthesiologist"
        random = Random(account.email)
        user.license_number = f"DA-{random.randint(10_000, 99_999)}"
        # Issued NPIs begin with 1 or 2, so these belong to nobody.
        npi_base = f"9{random.randrange(10**8):08d}"
        user.npi = npi_base + compute_npi_check_digit(npi_base)
    return user
