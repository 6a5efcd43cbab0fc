"""The ASGI application: `uvicorn --factory porchlight.app:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from porchlight.agencies.router import router as agencies_router
from porchlight.auth.router import router as auth_router
from porchlight.body_limit import BodyLimitMiddleware
from porchlight.checklist.router import router as checklist_router
from porchlight.database import create_engine, create_session_factory
from porchlight.documents.router import router as documents_router
from porchlight.documents.storage import create_media_directory
from porchlight.emails.router import router as emails_router
from porchlight.error_handlers import ERROR_RESPONSES, add_error_handlers
from porchlight.flags.router import router as flags_router
from porchlight.health import router as health_router
from porchlight.insights.router import router as insights_router
from porchlight.intake_warnings.router import router as intake_warnings_router
from porchlight.logs import configure_logging
from porchlight.messages.router import router as messages_router
from porchlight.notifications.router import router as notifications_router
from porchlight.platform_api.router import router as platform_router
from porchlight.realtime.router import router as realtime_router
from porchlight.records.router import router as records_router
from porchlight.referrals.router import router as referrals_router
from porchlight.request_context import RequestContextMiddleware
from porchlight.saved_views.router import router as saved_views_router
from porchlight.search.router import router as search_router
from porchlight.settings import Settings, load_settings
from porchlight.timeline.router import router as timeline_router

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    search_router,
    referrals_router,
    records_router,
    platform_router,
    messages_router,
    notifications_router,
    documents_router,
    emails_router,
    timeline_router,
    flags_router,
    checklist_router,
    intake_warnings_router,
    saved_views_router,
    insights_router,
    auth_router,
    agencies_router,
    realtime_router,
    health_router,
)


@asynccontextmanager
async def manage_engine(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.engine.dispose()


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_api() -> FastAPI:
    """Return the application without settings or a database, which is enough to describe it."""
    app = FastAPI(
        title="Porchlight",
        version="1.0.0",
        summary="Referral intake and team messaging for home health and hospice agencies.",
        lifespan=manage_engine,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=build_operation_id,
        redirect_slashes=False,
        # The interactive pages load third-party scripts. The schema is committed as openapi.json.
        openapi_url=None,
        # OpenTelemetry would export paths and exception messages, which the logs leave out.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestContextMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    """Return the application. `settings` defaults to the environment's."""
    settings = settings or load_settings(Settings)
    configure_logging()
    create_media_directory(settings.media_directory)
    app = build_api()
    app.state.settings = settings
    app.state.engine = create_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    # A full collection would otherwise pause every request to scan the imported modules.
    gc.freeze()
    return app
