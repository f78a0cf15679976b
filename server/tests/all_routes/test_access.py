"""Visits every operation of the OpenAPI document, so a new route is covered when it is added."""

import pytest

from tests.support.client import get_error, start_session
from tests.support.operations import (
    DEALER_OPERATIONS,
    OPERATIONS,
    PUBLIC_OPERATIONS,
    REQUESTER_OPERATIONS,
)
from tests.support.points import create_redemption

PRIVATE_OPERATIONS = OPERATIONS - PUBLIC_OPERATIONS
RECORD_OPERATIONS = {operation for operation in PRIVATE_OPERATIONS if "{" in operation}
COLLECTION_PATHS = sorted(
    operation.removeprefix("GET ")
    for operation in PRIVATE_OPERATIONS - RECORD_OPERATIONS
    if operation.startswith("GET ")
)


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", sorted(operations))


@parametrize_operations(PRIVATE_OPERATIONS)
async def test_authorized_user_succeeds(valid_request):
    response = await valid_request.send()

    assert response.is_success, response.text


@parametrize_operations(PRIVATE_OPERATIONS)
async def test_anonymous_caller_is_unauthorized(valid_request, client):
    assert get_error(await valid_request.send_as(client)) == (401, "unauthorized")


@parametrize_operations(PRIVATE_OPERATIONS - {"POST /me", "POST /auth/logout"})
async def test_token_without_a_profile_is_refused(valid_request, client, gateways):
    await start_session(client, gateways, "+919123456789")

    assert get_error(await valid_request.send_as(client)) == (403, "profile_required")


@parametrize_operations(REQUESTER_OPERATIONS)
async def test_dealer_is_forbidden_a_requesters_operation(valid_request, dealer):
    assert get_error(await valid_request.send_as(dealer)) == (403, "forbidden")


@parametrize_operations(DEALER_OPERATIONS)
async def test_requester_is_forbidden_a_dealers_operation(valid_request, mistri):
    assert get_error(await valid_request.send_as(mistri)) == (403, "forbidden")


@parametrize_operations(RECORD_OPERATIONS - DEALER_OPERATIONS)
async def test_unrelated_requester_does_not_find_the_record(valid_request, architect):
    assert get_error(await valid_request.send_as(architect)) == (404, "not_found")


@parametrize_operations(RECORD_OPERATIONS - REQUESTER_OPERATIONS)
async def test_unrelated_dealer_does_not_find_the_record(valid_request, create_user):
    other_dealer = await create_user("dealer")

    assert get_error(await valid_request.send_as(other_dealer)) == (404, "not_found")


@pytest.mark.parametrize("role", ["mistri", "architect", "dealer"])
async def test_other_users_activity_changes_no_response(role, create_user, create_order, mistri):
    async def read_collections(user):
        return {path: (await user.get(path)).json() for path in COLLECTION_PATHS}

    unrelated_user = await create_user(role)
    initial_responses = await read_collections(unrelated_user)

    for status in ("accepted", "dispatched", "delivered", "completed"):
        await create_order(status, quantity_kg=8_000)
    await create_redemption(mistri, 400)

    assert await read_collections(unrelated_user) == initial_responses
