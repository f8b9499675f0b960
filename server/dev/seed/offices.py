from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from dev.seed.practice import Practice
from tidemark.offices.schemas import OfficeCreateRequest
from tidemark.offices.service import create_office


@dataclass(frozen=True)
class OfficeProfile:
    name: str
    address: str
    dentist: str
    treats_adults: bool = False
    is_new: bool = False


MAPLE = OfficeProfile("Maple Pediatric Dental", "418 Maple Avenue, Suite 200", "Dr. Lena Park")
HARBOR = OfficeProfile(
    "Harbor Oral Care", "27 Harbor View Road", "Dr. Owen Castillo", treats_adults=True, is_new=True
)
CEDAR = OfficeProfile("Cedar Hill Kids Dentistry", "1560 Cedar Hill Drive", "Dr. Nadia Rahman")
ASPEN = OfficeProfile("Aspen Grove Family Dental", "92 Aspen Grove Lane", "Dr. Tom Eriksen")

MAIN_OFFICES = [MAPLE, HARBOR, CEDAR]
SECOND_OFFICES = [ASPEN]


def get_office_id(practice: Practice, office: OfficeProfile) -> UUID:
    return practice.derive_id("office", office.name)


def seed_offices(practice: Practice, offices: Iterable[OfficeProfile]) -> None:
    for office in offices:
        request = OfficeCreateRequest(
            id=get_office_id(practice, office),
            name=office.name,
            address=office.address,
            timezone=practice.zone.key,
        )
        create_office(practice.db, request)
