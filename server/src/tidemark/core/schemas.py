import re
from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2200
MIN_INSTANT = datetime.min.replace(year=MIN_YEAR, tzinfo=UTC)
MAX_INSTANT = datetime.max.replace(year=MAX_YEAR, tzinfo=UTC)
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")


def convert_to_utc(instant: datetime) -> datetime:
    # The bounds are in UTC, because the stored UTC value is validated again on each read.
    if not MIN_INSTANT <= instant <= MAX_INSTANT:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return instant.astimezone(UTC)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_name(text: str) -> str:
    name = collapse_whitespace(CONTROL_CHARACTERS.sub(" ", text))
    if not name:
        raise ValueError("name must have a printable character")
    return name


Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=120),
    AfterValidator(normalize_name),
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=255)]
LongText = Annotated[str, StringConstraints(max_length=10_000)]
Cents = Annotated[int, Field(ge=0, le=100_000_000)]


class ApiModel(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def allow_omission() -> Any:  # noqa: ANN401
    """The default of a patch field that a request may omit but may not set to null."""
    return Field(default_factory=lambda: None)


class PatchRequest(ApiModel):
    version: int | None = Field(None, description="When given, the request is refused if the record changed.")

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the request named, by attribute name."""
        return self.model_dump(exclude_unset=True, exclude={"version"}, by_alias=False)
