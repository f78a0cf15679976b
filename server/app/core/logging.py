import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    """Keep URL signatures and search text out of uvicorn's access log."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("app").setLevel(logging.INFO)
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
