from dataclasses import dataclass, field

import pytest
from fastapi import FastAPI, Request, Response
from pydantic import SecretStr

from app.gateways.http import JsonEndpoint
from tests.support.servers import serve_app

API_KEY = SecretStr("api-key")


@dataclass
class Provider:
    """What the local server answers, and the (headers, body) of the requests it received."""

    status_code: int = 200
    body: str = "{}"
    requests: list = field(default_factory=list)
    client_ports: set = field(default_factory=set)


provider_app = FastAPI()


@provider_app.post("/answer")
async def answer_request(request: Request):
    provider = request.app.state.provider
    provider.requests.append((request.headers, await request.json()))
    provider.client_ports.add(request.client.port)
    return Response(provider.body, provider.status_code)


@provider_app.post("/hang")
async def wait_for_disconnect(request: Request):
    await request.body()
    await request.receive()


@pytest.fixture(scope="module")
async def provider_url():
    async with serve_app(provider_app) as base_url:
        yield base_url


@pytest.fixture
def provider():
    provider_app.state.provider = Provider()
    return provider_app.state.provider


@pytest.fixture
async def endpoint(provider_url, provider):
    json_endpoint = JsonEndpoint(f"{provider_url}/answer", API_KEY)
    async with json_endpoint.client:
        yield json_endpoint


@pytest.fixture(params=["hangs", "refuses connections"])
def unreachable_endpoint(request, provider_url, unused_tcp_port):
    if request.param == "hangs":
        return JsonEndpoint(f"{provider_url}/hang", API_KEY, timeout_seconds=0.2)
    return JsonEndpoint(f"http://127.0.0.1:{unused_tcp_port}", API_KEY)
