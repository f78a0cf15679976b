from contextlib import contextmanager

from psycopg.sql import SQL, Identifier

from dev.database import connect_to_server, get_database_name

TERMINATE_CONNECTIONS = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s"


def drop_database_connections(settings):
    """Terminate the connections to the database of `settings`, and to no other."""
    with connect_to_server(settings) as connection:
        connection.execute(TERMINATE_CONNECTIONS, [get_database_name(settings)])


def allow_database_connections(settings, *, is_allowed):
    statement = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(settings) as connection:
        connection.execute(statement.format(Identifier(get_database_name(settings)), is_allowed))


@contextmanager
def suspend_database(settings):
    allow_database_connections(settings, is_allowed=False)
    try:
        drop_database_connections(settings)
        yield
    finally:
        allow_database_connections(settings, is_allowed=True)


def drop_blocked_connections(settings):
    """Terminate this database's connections that wait for a lock, and return their number."""
    with connect_to_server(settings) as connection:
        return connection.execute(
            f"{TERMINATE_CONNECTIONS} AND wait_event_type = 'Lock'", [get_database_name(settings)]
        ).rowcount
