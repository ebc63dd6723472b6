from django.db import connection


def release_connection() -> None:
    """Returns this thread's connection to the pool before a slow call to another service.

    The next query takes a new one. An open transaction, such as a test's, keeps its connection.
    """
    if not connection.in_atomic_block:
        connection.close()
