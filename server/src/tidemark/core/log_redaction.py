"""Keeps request data out of the log records of every library in the process.

An exception's or a warning's message can quote any value, so only its type and location are logged.
"""

import logging
import traceback
import warnings
from typing import Any

logger = logging.getLogger(__name__)


def install_log_redaction() -> None:
    logging.setLogRecordFactory(create_redacted_record)
    warnings.showwarning = _log_warning


def create_redacted_record(*arguments: Any, **options: Any) -> logging.LogRecord:  # noqa: ANN401
    record = logging.LogRecord(*arguments, **options)
    if record.name in ("uvicorn.access", "uvicorn.error") and isinstance(record.args, tuple):
        record.args = tuple(_remove_query_string(argument) for argument in record.args)
    if record.exc_info and (error := record.exc_info[1]):
        # asyncio and Celery also put the exception's repr in the message.
        record.msg = record.getMessage().replace(repr(error), type(error).__name__)
        record.args = None
        record.exc_info = None
        record.exc_text = _format_traceback(error, visited_ids=set())
    return record


def _remove_query_string(argument: object) -> object:
    is_request_path = isinstance(argument, str) and argument.startswith("/")
    return str(argument).partition("?")[0] if is_request_path else argument


def _format_traceback(error: BaseException, visited_ids: set[int]) -> str:
    """Format the frames and types of `error`, its cause and the members of its group."""
    visited_ids.add(id(error))
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    sections = [
        _format_traceback(related_error, visited_ids)
        for related_error in (error.__cause__ or error.__context__, *members)
        if related_error is not None and id(related_error) not in visited_ids
    ]
    frames = "".join(traceback.format_tb(error.__traceback__))
    error_type = f"{type(error).__module__}.{type(error).__qualname__}"
    return "\n\n".join([*sections, f"Traceback (most recent call last):\n{frames}{error_type}"])


def _log_warning(
    message: Warning | str,
    category: type[Warning],
    filename: str,
    lineno: int,
    file: object = None,
    line: str | None = None,
) -> None:
    logger.warning("%s at %s:%d", category.__name__, filename, lineno)
