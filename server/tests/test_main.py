import runpy

import pytest

from tests.support.client import ApiClient


@pytest.mark.parametrize("path", ["/dev/payout-outcome", "/docs", "/openapi.json"])
async def test_production_app_serves_no_development_route(production_environment, path):
    async with ApiClient(runpy.run_module("app.main")["app"]) as client:
        assert (await client.get(path)).status_code == 404


def test_weak_secret_is_refused(production_environment, monkeypatch, capsys):
    monkeypatch.setenv("SECRET_KEY", "secret")

    with pytest.raises(SystemExit):
        runpy.run_module("app.main")

    assert "SECRET_KEY" in capsys.readouterr().err
