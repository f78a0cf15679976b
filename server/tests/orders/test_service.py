import asyncio
from uuid import UUID

import pytest

from app.core.errors import ApiError
from app.orders.models import OrderAction
from app.orders.service import apply_operator_action
from tests.support.client import get_error, get_field_errors, read_json
from tests.support.orders import get_order, get_status, post_action
from tests.support.points import get_balance


@pytest.fixture
def parties(mistri, dealer):
    return {"requester": mistri, "dealer": dealer}


@pytest.mark.parametrize(
    ("status", "party", "action", "expected_status"),
    [
        ("requested", "dealer", "accept", "accepted"),
        ("requested", "dealer", "decline", "declined"),
        ("requested", "requester", "cancel", "cancelled"),
        ("accepted", "requester", "cancel", "cancelled"),
        ("accepted", "dealer", "cancel", "cancelled"),
        ("accepted", "dealer", "dispatch", "dispatched"),
        ("delivered", "requester", "confirm", "completed"),
        ("delivered", "requester", "dispute", "flagged"),
    ],
)
async def test_action_sets_the_status(
    create_order, parties, status, party, action, expected_status
):
    order = await create_order(status)

    response = await post_action(parties[party], order, action, reason="A reason")

    assert read_json(response)["status"] == expected_status


@pytest.mark.parametrize("body", [{}, {"reason": " \n"}])
@pytest.mark.parametrize(
    ("status", "party", "action"),
    [
        ("requested", "dealer", "decline"),
        ("accepted", "dealer", "cancel"),
        ("delivered", "requester", "dispute"),
    ],
)
async def test_action_requires_a_reason(create_order, parties, status, party, action, body):
    response = await post_action(parties[party], await create_order(status), action, **body)

    assert get_field_errors(response) == {"reason": "required"}


@pytest.mark.parametrize(
    ("status", "party", "action"),
    [
        ("cancelled", "dealer", "accept"),
        ("cancelled", "dealer", "cancel"),
        ("declined", "dealer", "accept"),
        ("requested", "dealer", "dispatch"),
        ("dispatched", "requester", "cancel"),
        ("dispatched", "requester", "confirm"),
        ("flagged", "requester", "confirm"),
        ("completed", "requester", "dispute"),
    ],
)
async def test_stale_action_reports_order_changed(create_order, parties, status, party, action):
    response = await post_action(parties[party], await create_order(status), action, reason="Late")

    assert get_error(response) == (409, "order_changed")


@pytest.mark.parametrize(
    ("status", "party", "action"),
    [
        ("accepted", "dealer", "accept"),
        ("declined", "dealer", "decline"),
        ("cancelled", "requester", "cancel"),
        ("dispatched", "dealer", "dispatch"),
        ("completed", "requester", "confirm"),
    ],
)
async def test_repeated_action_changes_nothing(create_order, parties, status, party, action):
    order = await get_order(parties[party], await create_order(status))

    response = await post_action(parties[party], order, action, reason="Another reason")

    assert read_json(response) == order


async def test_requester_sees_the_decline_reason(create_order):
    assert (await create_order("declined"))["declineReason"] == "No stock"


async def test_requester_sees_the_vehicle_number(create_order, mistri, dealer):
    order = await create_order("accepted")

    await post_action(dealer, order, "dispatch", vehicleNumber=" UP78  BT 4521 ")

    assert (await get_order(mistri, order))["vehicleNumber"] == "UP78 BT 4521"


async def test_dispute_adds_its_flag_reason(create_order, mistri):
    response = await post_action(mistri, await create_order("delivered"), "dispute", reason="Short")

    assert read_json(response)["flagReasons"] == ["disputed"]


async def test_one_of_a_concurrent_cancel_and_dispatch_succeeds(create_order, mistri, dealer):
    order = await create_order("accepted")

    responses = await asyncio.gather(
        post_action(mistri, order, "cancel"), post_action(dealer, order, "dispatch")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("action", "expected_result"),
    [(OrderAction.COMPLETE, ("completed", 100)), (OrderAction.CANCEL, ("cancelled", 0))],
)
async def test_operator_resolves_a_flagged_order(
    create_order, mistri, call_service, action, expected_result
):
    order = await create_order("flagged")

    await call_service(apply_operator_action, UUID(order["id"]), action, "Site visited")

    assert (await get_status(mistri, order), await get_balance(mistri)) == expected_result


async def test_operator_action_requires_a_reason(create_order, call_service):
    order = await create_order("flagged")

    with pytest.raises(ApiError, match="reason: is required"):
        await call_service(apply_operator_action, UUID(order["id"]), OrderAction.COMPLETE, "")


async def test_one_of_two_concurrent_operators_succeeds(create_order, call_service):
    order_id = UUID((await create_order("flagged"))["id"])

    results = await asyncio.gather(
        call_service(apply_operator_action, order_id, OrderAction.COMPLETE, "Verified"),
        call_service(apply_operator_action, order_id, OrderAction.CANCEL, "Not delivered"),
        return_exceptions=True,
    )

    assert [error.response.code for error in results if error] == ["order_changed"]
