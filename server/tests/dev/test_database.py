import pytest

from app.core.settings import DatabaseSettings
from dev.database import prepare_database


def test_unreachable_server_gives_one_line_that_names_the_setting(unused_tcp_port):
    settings = DatabaseSettings(
        database_url=f"postgresql://user@127.0.0.1:{unused_tcp_port}/absent"
    )

    with pytest.raises(SystemExit, match=r"\ACannot reach PostgreSQL at DATABASE_URL.*\Z"):
        prepare_database(settings)
