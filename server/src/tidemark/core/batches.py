from collections.abc import Iterator, Sequence
from typing import TypeVar

ItemT = TypeVar("ItemT")

BATCH_SIZE = 500


def split_into_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    """Yield consecutive slices, so that a report holds the rows of only one slice at a time."""
    for start in range(0, len(items), BATCH_SIZE):
        yield items[start : start + BATCH_SIZE]
