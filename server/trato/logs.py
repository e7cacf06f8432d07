"""JSON logs on standard output. They hold no personal data."""

import logging
import sys
import traceback
from typing import Any, Literal

import psycopg
import structlog
from structlog.typing import EventDict, ExcInfo, Processor

LogLevel = Literal["info", "warning", "error"]

MAX_EXCEPTION_CHAIN_LENGTH = 5


def configure_logging(level: LogLevel) -> None:
    """Log the server's events from `level` up, and the warnings and errors of libraries."""
    common_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception_chain),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*common_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    library_processors = [structlog.stdlib.add_logger_name, remove_asyncio_details]
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer, foreign_pre_chain=[*library_processors, *common_processors]
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("uvicorn.error").addFilter(is_safe_uvicorn_record)
    # APScheduler warns whenever a run lasts longer than its interval, which is harmless.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, Any]]:
    """Describe an exception and its causes without their messages, which quote input and rows."""
    descriptions: list[dict[str, Any]] = []
    error: BaseException | None = exc_info[1]
    while error and len(descriptions) < MAX_EXCEPTION_CHAIN_LENGTH:
        descriptions.append(_describe_exception(error))
        error = error.__cause__ or error.__context__
    return descriptions


def is_safe_uvicorn_record(record: logging.LogRecord) -> bool:
    """At INFO, keep only the supervisor's records. Others hold a socket's path and IP address."""
    return record.levelno > logging.INFO or record.module == "multiprocess"


def remove_asyncio_details(_logger: object, _method_name: str, entry: EventDict) -> EventDict:
    """Keep the first line of an asyncio message. The others quote the exception's message."""
    if entry["logger"] == "asyncio":
        entry["event"] = entry["event"].partition("\n")[0]
    return entry


def _describe_exception(error: BaseException) -> dict[str, Any]:
    frames = traceback.extract_tb(error.__traceback__)
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, OSError):
        description["errno"] = error.errno
    return description
