"""Sends each kind of invalid value in each field of every operation that reads one."""

import json
from copy import deepcopy

import pytest

from tests.support.client import get_field_errors
from tests.support.operations import (
    JSON_HEADERS,
    JSON_OPERATIONS,
    OPERATIONS,
    QUERY_PARAMETERS,
)

# As JSON text, because a JSON encoder refuses several of them.
INVALID_LITERALS = [r'"a\u0000b"', r'"\ud800"', "NaN", "Infinity", "-Infinity", "1e999", "[[]]"]
HUGE_NUMBERS = [str(2**63), str(-(2**63) - 1), "9" * 400, "1e308", "1e-400"]


def list_leaf_paths(value):
    if not isinstance(value, dict | list):
        return [()]
    children = value.items() if isinstance(value, dict) else enumerate(value)
    return [(key, *path) for key, child in children for path in list_leaf_paths(child)]


async def send_literal(request, path, literal):
    """Send `request` with the JSON text `literal` at `path` of its body."""
    body = deepcopy(request.body)
    parent = body
    for key in path[:-1]:
        parent = parent[key]
    parent[path[-1]] = "PLACEHOLDER"
    content = json.dumps(body).replace('"PLACEHOLDER"', literal)
    return await request.send(content=content, headers=JSON_HEADERS)


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
async def test_invalid_value_is_refused_at_its_field(valid_request):
    for path in list_leaf_paths(valid_request.body):
        for literal in INVALID_LITERALS:
            response = await send_literal(valid_request, path, literal)

            assert list(get_field_errors(response)) == [".".join(map(str, path))], literal


@pytest.mark.parametrize("operation", JSON_OPERATIONS)
async def test_huge_number_causes_no_server_error(valid_request):
    for path in list_leaf_paths(valid_request.body):
        for literal in HUGE_NUMBERS:
            response = await send_literal(valid_request, path, literal)

            assert not response.is_server_error, (path, literal)


@pytest.mark.parametrize(
    "content", ["9" * 5_000, "[" * 30_000, b"\xff\xfe\x00"], ids=["digits", "nesting", "encoding"]
)
async def test_body_that_the_json_parser_cannot_read_is_refused(client, content):
    response = await client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert response.is_client_error


@pytest.mark.parametrize(("operation", "name"), QUERY_PARAMETERS)
async def test_invalid_query_value_causes_no_server_error(valid_request, name):
    for value in ["a\x00b", "NaN", "9" * 5_000, *HUGE_NUMBERS]:
        response = await valid_request.send(params=valid_request.query | {name: value})

        assert not response.is_server_error, value


@pytest.mark.parametrize("operation", sorted(name for name in OPERATIONS if "{" in name))
async def test_nul_in_the_path_is_refused(valid_request):
    valid_request.path_params = dict.fromkeys(valid_request.path_params, "a%00b")

    assert (await valid_request.send()).is_client_error


@pytest.mark.parametrize(
    ("operation", "path", "limit"),
    [
        ("PATCH /me", ["name"], 100),
        ("PATCH /me", ["businessName"], 100),
        ("PATCH /me", ["city"], 100),
        ("POST /orders", ["lines", 0, "spec"], 50),
        ("POST /orders/{order_id}/decline", ["reason"], 500),
        ("POST /orders/{order_id}/cancel", ["reason"], 500),
        ("POST /orders/{order_id}/dispute", ["reason"], 500),
        ("POST /orders/{order_id}/dispatch", ["vehicleNumber"], 20),
        ("POST /pods/{order_id}", ["note"], 500),
        ("POST /redemptions", ["details", "accountHolder"], 100),
    ],
)
async def test_long_text_is_refused_with_its_limit(valid_request, path, limit):
    response = await send_literal(valid_request, path, json.dumps("क" * (limit + 1)))

    assert get_field_errors(response) == {".".join(map(str, path)): ("too_long", limit)}


@pytest.mark.parametrize(
    "operation", [operation for operation, name in QUERY_PARAMETERS if name == "limit"]
)
async def test_page_size_above_100_is_refused(valid_request):
    response = await valid_request.send(params={"limit": 101})

    assert get_field_errors(response) == {"limit": ("too_large", 100)}
