from io import BytesIO
from zipfile import ZipFile, is_zipfile

import pytest

from tidemark.core.downloads import ExportedFile
from tidemark.core.zip_streams import stream_zip


def test_names_stay_distinct_on_a_case_insensitive_file_system():
    files = [ExportedFile(name, b"") for name in ["a.pdf", "a (2).pdf", "A.pdf"]]

    archive = ZipFile(BytesIO(b"".join(stream_zip(files))))

    assert archive.namelist() == ["a.pdf", "a (2).pdf", "A (3).pdf"]


def test_first_chunk_is_yielded_before_the_second_file_is_read():
    files = iter([ExportedFile("a.pdf", b"a"), ExportedFile("b.pdf", b"b")])

    next(stream_zip(files))

    assert [file.file_name for file in files] == ["b.pdf"]


def test_failure_leaves_no_valid_archive():
    def generate_files():
        yield ExportedFile("a.pdf", b"a")
        raise OSError("Read failed")

    output = BytesIO()
    with pytest.raises(OSError, match="Read failed"):
        output.writelines(stream_zip(generate_files()))

    assert not is_zipfile(output)
