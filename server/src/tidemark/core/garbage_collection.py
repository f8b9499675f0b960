import gc

# Python's default is 700, which scans the objects of a large report many times while it is built.
ALLOCATIONS_PER_COLLECTION = 50_000


def tune_garbage_collector() -> None:
    """Call once the app is built. A collection blocks every socket for as long as it scans."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
