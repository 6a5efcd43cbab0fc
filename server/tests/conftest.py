"""Fixtures for every test. Each pytest process has a PostgreSQL database of its own."""

from hypothesis import HealthCheck, settings

pytest_plugins = [
    "tests.support.application",
    "tests.support.clock",
    "tests.support.chat",
    "tests.support.database",
    "tests.support.factories",
    "tests.support.referrals",
    "tests.support.servers",
    "tests.support.smtp",
    "tests.support.sockets",
]

settings.register_profile(
    "porchlight",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("porchlight")
