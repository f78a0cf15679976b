import pytest
from typer.testing import CliRunner

from app.cli import cli


@pytest.fixture(autouse=True)
def outdated_openapi_file(tmp_path, monkeypatch):
    path = tmp_path / "openapi.json"
    path.write_text("{}")
    monkeypatch.setattr("app.cli.OPENAPI_PATH", path)


def test_check_fails_on_an_outdated_file():
    assert CliRunner().invoke(cli, ["export-openapi", "--check"]).exit_code == 1


def test_check_passes_after_an_export():
    CliRunner().invoke(cli, ["export-openapi"])

    assert CliRunner().invoke(cli, ["export-openapi", "--check"]).exit_code == 0
