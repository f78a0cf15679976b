import runpy

import pytest

from tests.support.client import ApiClient


@pytest.mark.parametrize("path", ["/dev/payout-outcome", "/docs", "/openapi.json"])
async def test_production_app_serves_no_development_route(production_environment, path):
    async with ApiClient(runpy.run_module("app.main")["app"]) as client:
        assert (await client.get(path)).status_code == 404


@pytest.mark.parametrize("module_name", ["app.main", "app.worker"])
def test_entry_point_refuses_a_weak_secret(production_environment, monkeypatch, module_name):
    monkeypatch.setenv("SECRET_KEY", "secret")

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        runpy.run_module(module_name)
