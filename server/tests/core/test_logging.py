import logging

from app.core.logging import remove_query_string


def test_query_string_is_removed_from_an_access_log_record():
    record = logging.makeLogRecord({"msg": "%s %d", "args": ("/media/a.jpg?signature=abc", 200)})

    remove_query_string(record)

    assert record.getMessage() == "/media/a.jpg 200"
