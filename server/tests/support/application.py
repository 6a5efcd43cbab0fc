"""The application, in this process, and HTTP clients for it."""

from contextlib import AsyncExitStack

import httpx2
import pytest

from porchlight.app import create_app
from porchlight.settings import Settings


@pytest.fixture(scope="session")
def environment(database_url, smtp_server, tmp_path_factory):
    """The environment variables of a server or command under test."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "a-secret-key-that-only-the-tests-use",
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Porchlight <no-reply@porchlight.example>",
    }


@pytest.fixture(scope="session")
def shared_settings(environment):
    return Settings(**{name.lower(): value for name, value in environment.items()})


@pytest.fixture(scope="session")
async def shared_app(shared_settings):
    app = create_app(shared_settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def settings(shared_settings, tmp_path_factory):
    """This test's settings, with an empty media directory. Assign a field to change it."""
    return shared_settings.model_copy(update={"media_directory": tmp_path_factory.mktemp("media")})


@pytest.fixture
def app(shared_app, settings, session_factory, smtp_sink):
    shared_app.state.settings = settings
    return shared_app


@pytest.fixture
async def create_client(app):
    """Return a client that sends `token`, a session token or an API key, as its bearer token."""
    async with AsyncExitStack() as stack:

        def _create_client(token=None):
            client = httpx2.AsyncClient(
                transport=httpx2.ASGITransport(app),
                base_url="http://127.0.0.1",
                headers={"Authorization": f"Bearer {token}"} if token else {},
            )
            stack.push_async_callback(client.aclose)
            return client

        yield _create_client


@pytest.fixture
def sign_in(create_client, create_token):
    """Return a client with a new session of `user`."""

    async def _sign_in(user):
        return create_client(await create_token(user))

    return _sign_in


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
async def client(sign_in, member):
    return await sign_in(member)


@pytest.fixture
def platform_client(create_client, agency):
    return create_client(agency.api_key)
