from datetime import timedelta

import pytest
from pydantic import SecretStr

from tests.support.client import get_error, start_session


async def test_malformed_token_is_unauthorized(client):
    client.set_token("not.a.token")

    assert get_error(await client.get("/me")) == (401, "unauthorized")


async def test_token_of_another_secret_is_unauthorized(mistri, settings, monkeypatch):
    monkeypatch.setattr(settings, "secret_key", SecretStr("another secret"))

    assert get_error(await mistri.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
async def test_token_lasts_90_days(mistri, clock, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert (await mistri.get("/me")).status_code == expected_status


async def test_token_without_profile_can_sign_out(client, gateways):
    await start_session(client, gateways, "+919123456789")

    assert (await client.post("/auth/logout")).status_code == 204


async def test_sign_out_revokes_the_token(mistri):
    await mistri.post("/auth/logout")

    assert get_error(await mistri.get("/me")) == (401, "unauthorized")


async def test_sign_out_keeps_other_sessions(mistri, client, gateways):
    await start_session(client, gateways, "+919000000001")

    await mistri.post("/auth/logout")

    assert (await client.get("/me")).status_code == 200
