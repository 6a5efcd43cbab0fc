import pytest

from porchlight.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def set_environment(environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


def test_every_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    monkeypatch.setenv("SMTP_HOST", "")

    with pytest.raises(SystemExit, match=r"(?s)DATABASE_URL.*SMTP_HOST"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "s" * 31),
        ("DATABASE_URL", "mysql://user:password@host/database"),
        ("SMTP_SECURITY", "plaintext"),
        ("SMTP_PORT", "70000"),
        ("MAIL_FROM", "porchlight"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        load_settings(Settings)

    assert value not in str(error.value)


def test_smtp_defaults_to_starttls(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    assert load_settings(Settings).smtp_security == "starttls"
