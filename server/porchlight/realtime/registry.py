"""The open connections of this process."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from porchlight.realtime.connection import Connection


class ConnectionRegistry:
    def __init__(self) -> None:
        self._connections_by_session: defaultdict[UUID, set[Connection]] = defaultdict(set)

    @contextmanager
    def register(self, connection: Connection) -> Iterator[None]:
        """Keep `connection` in the registry for the duration of the `with` block."""
        connections = self._connections_by_session[connection.session_id]
        connections.add(connection)
        try:
            yield
        finally:
            connections.remove(connection)
            if not connections:
                del self._connections_by_session[connection.session_id]

    def is_empty(self) -> bool:
        return not self._connections_by_session

    def list_session_ids(self) -> list[UUID]:
        return list(self._connections_by_session)

    def list_all(self) -> list[Connection]:
        return self.list_by_sessions(self._connections_by_session)

    def list_by_sessions(self, session_ids: Iterable[UUID]) -> list[Connection]:
        return [
            connection
            for session_id in session_ids
            for connection in self._connections_by_session.get(session_id, ())
        ]

    def list_by_user(self, user_id: UUID) -> list[Connection]:
        return [connection for connection in self.list_all() if connection.user_id == user_id]
