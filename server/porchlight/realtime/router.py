from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from porchlight.database import create_session_factory
from porchlight.realtime.handler import handle_socket
from porchlight.realtime.hub import Hub


@asynccontextmanager
async def manage_hub(app: FastAPI) -> AsyncIterator[None]:
    # The hub only reads, so its queries need no BEGIN and COMMIT round trips.
    engine = app.state.engine.execution_options(isolation_level="AUTOCOMMIT")
    app.state.hub = Hub(
        database_url=app.state.settings.database_url, session_factory=create_session_factory(engine)
    )
    async with app.state.hub.run():
        yield


router = APIRouter(lifespan=manage_hub)
router.add_api_websocket_route("/ws", handle_socket)
