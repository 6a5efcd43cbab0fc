from porchlight.app import create_app


def test_missing_media_directory_is_created(settings):
    settings.media_directory /= "porchlight/media"

    create_app(settings)

    assert settings.media_directory.is_dir()


def test_unusable_media_directory_is_logged_at_start_up(settings, capsys):
    settings.media_directory /= "file"
    settings.media_directory.touch()

    create_app(settings)

    assert "media_directory_unavailable" in capsys.readouterr().err
