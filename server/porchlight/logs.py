"""JSON logs on stderr that cannot hold patient data, sign-in codes or tokens."""

import logging
import sys
import traceback
from collections.abc import Iterator

import structlog
from structlog.typing import EventDict, WrappedLogger


def iterate_exception_chain(error: BaseException | None) -> Iterator[BaseException]:
    seen_ids = set()
    while error is not None and id(error) not in seen_ids:
        seen_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return what locates `error`. Its message is left out, since messages quote their input."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    for attribute in ("sqlstate", "constraint_name", "errno", "smtp_code"):
        if value := getattr(error, attribute, None):
            description[attribute] = value
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(member) for member in error.exceptions]
    return description


def render_exception(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    if exc_info := event.pop("exc_info", None):
        error = sys.exception() if exc_info is True else exc_info
        error = error[1] if isinstance(error, tuple) else error
        event["exceptions"] = [describe_exception(link) for link in iterate_exception_chain(error)]
    return event


def redact_library_message(record: logging.LogRecord) -> str:
    """Return the first line of the message's template, since its arguments can be input.

    Uvicorn's messages stay whole, apart from those that quote a WebSocket's URL.
    """
    template = str(record.msg)
    if record.name == "uvicorn.error" and '"WebSocket' not in template:
        return record.getMessage()
    return template.partition("\n")[0]


def create_stderr_logger(*_arguments: object) -> structlog.WriteLogger:
    return structlog.WriteLogger(sys.stderr)


class LibraryLogHandler(logging.Handler):
    """Forwards the records of libraries, which use the logging module, to structlog."""

    def emit(self, record: logging.LogRecord) -> None:
        structlog.get_logger().log(
            record.levelno,
            redact_library_message(record),
            logger=record.name,
            exc_info=record.exc_info,
        )


def configure_logging() -> None:
    """Send the application's logs, and those of its libraries, through the same processors."""
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            render_exception,
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=create_stderr_logger,
    )
    logging.basicConfig(handlers=[LibraryLogHandler()], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("uvicorn").handlers = []
    logging.getLogger("uvicorn").propagate = True
    # At the debug level, uvicorn logs WebSocket frames. Its access log holds paths.
    server_logger = logging.getLogger("uvicorn.error")
    server_logger.setLevel(max(server_logger.level, logging.INFO))
    logging.getLogger("uvicorn.access").handlers = []
    logging.getLogger("uvicorn.access").propagate = False
