from functools import cache
from typing import Annotated
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from tidemark.core.schemas import ApiModel, Name, PatchRequest, ShortText, allow_omission


@cache
def get_timezones_by_lowercase_name() -> dict[str, str]:
    # "localtime" names the server's own zone, which a client cannot resolve.
    return {name.lower(): name for name in available_timezones() - {"localtime", "Factory"}}


def normalize_timezone(name: str) -> str:
    timezone = get_timezones_by_lowercase_name().get(name.strip().lower().replace(" ", "_"))
    if timezone is None:
        raise ValueError("timezone must be an IANA name, such as America/Chicago")
    return timezone


TimezoneName = Annotated[str, Field(max_length=64), AfterValidator(normalize_timezone)]


class OfficeCreateRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    timezone: TimezoneName
    address: ShortText = ""


class OfficeUpdateRequest(PatchRequest):
    name: Name = allow_omission()
    timezone: TimezoneName = allow_omission()
    address: ShortText = allow_omission()
    is_archived: bool = allow_omission()


class OfficeResponse(ApiModel):
    id: UUID
    version: int
    name: str
    timezone: str
    address: str
    is_archived: bool
