from unittest.mock import AsyncMock

from pydantic import PostgresDsn

from app.app_factory import create_app
from tests.support.client import ApiClient, get_error, get_field_errors
from tests.support.operations import JSON_HEADERS


async def test_unknown_path_is_not_found(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_is_a_bad_request(client):
    assert get_error(await client.put("/health")) == (405, "bad_request")


async def test_malformed_json_names_the_body(client):
    response = await client.post("/auth/code", content="{", headers=JSON_HEADERS)

    assert get_field_errors(response) == {"body": "invalid"}


async def test_json_body_above_64_kb_is_refused(client):
    assert (await client.post("/auth/code", json={"phone": "9" * 65_536})).status_code == 413


async def test_unreachable_database_is_a_503(settings, gateways, unused_tcp_port):
    database_url = PostgresDsn(f"postgresql://postgres@127.0.0.1:{unused_tcp_port}/absent")
    app = create_app(settings.model_copy(update={"database_url": database_url}), gateways)

    async with app.router.lifespan_context(app), ApiClient(app) as client:
        assert get_error(await client.get("/health")) == (503, "service_unavailable")


async def test_unexpected_error_reveals_no_detail(app, gateways):
    gateways.mail.send_message = AsyncMock(side_effect=RuntimeError("secret detail"))

    async with ApiClient(app, raise_app_exceptions=False) as client:
        response = await client.post("/auth/code", json={"phone": "9123456789"})

    assert response.json() == {"code": "internal_error", "message": "Internal error"}
