from typing import Generic, TypeVar

from pydantic import Field

from tidemark.core.schemas import ApiModel

ItemT = TypeVar("ItemT")

PAGE_SIZE = 50


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = Field(description="Pass it as `cursor` to get the next page. Null at the end.")
