import pytest
from httpx2.websockets import WebSocketDisconnect

from tests.integration.support.steps import open_socket
from tests.integration.support.waiting import TIMEOUT_SECONDS


@pytest.mark.parametrize(
    "command",
    [("uvicorn", "app.main:app", "--port", "0"), ("arq", "app.worker.WorkerSettings")],
    ids=["api", "worker"],
)
@pytest.mark.parametrize(
    ("secret_key", "expected_cause"),
    [("", "Field required"), ("changeme", "Value error, must be at least 32 random characters")],
    ids=["missing", "weak"],
)
async def test_invalid_secret_prevents_startup(deployment, command, secret_key, expected_cause):
    exit_code, output = await deployment.run_module(*command, SECRET_KEY=secret_key)

    assert exit_code != 0
    assert f"SECRET_KEY: {expected_cause}" in output


async def test_invalid_secret_stops_the_parent_of_several_api_processes(deployment):
    command = ("uvicorn", "app.main:app", "--port", "0", "--workers", "2")

    _, output = await deployment.run_module(*command, SECRET_KEY="changeme")

    assert "failed to start, stopping the parent process" in output


async def test_dev_route_reveals_no_sign_in_code(mistri):
    phone = (await mistri.get_json("/me"))["phone"]

    assert (await mistri.get(f"/dev/sign-in-codes/{phone}")).status_code == 404


async def test_dev_route_sets_no_payout_outcome(client):
    assert (await client.put("/dev/payout-outcome", json={"outcome": "paid"})).status_code == 404


async def test_back_office_cookie_is_secure(client):
    response = await client.get("/backoffice/", follow_redirects=True)

    assert "; secure" in response.headers["Set-Cookie"].lower()


async def test_photo_url_follows_the_proxy_headers(create_order, mistri):
    order = await create_order("delivered")
    proxy_headers = {"Host": "api.maker.example", "X-Forwarded-Proto": "https"}

    response = await mistri.get(f"/orders/{order['id']}", headers=proxy_headers)

    assert response.json()["pod"]["photoUrls"][0].startswith("https://api.maker.example/media/")


async def test_sigterm_closes_open_sockets_with_service_restart(deployment, client, mistri):
    async with open_socket(client, mistri) as socket:
        await deployment.api.terminate()

        with pytest.raises(WebSocketDisconnect) as error_info:
            await socket.receive_json(TIMEOUT_SECONDS)

    assert error_info.value.code == 1012


async def test_oversized_socket_message_is_refused(client):
    async with client.websocket("/live-updates") as socket:
        await socket.send_text("x" * 4097)

        with pytest.raises(WebSocketDisconnect) as error_info:
            await socket.receive_json(TIMEOUT_SECONDS)

    assert error_info.value.code == 1009
