import pytest

from tidemark.adapters.file_storage import DirectoryFileStorage


@pytest.fixture
def storage(tmp_path):
    storage = DirectoryFileStorage(tmp_path)
    storage.write_file("charts/first", b"content")
    return storage


def test_listing_omits_an_unfinished_write(storage, tmp_path):
    (tmp_path / "charts/second.tmp").write_bytes(b"partial")

    assert list(storage.list_keys()) == ["charts/first"]
