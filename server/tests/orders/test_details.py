import pytest

from tests.support.orders import get_order
from tests.support.points import set_lifetime_points


@pytest.mark.parametrize(
    ("status", "expected_requester_actions", "expected_dealer_actions"),
    [
        ("requested", ["cancel"], ["accept", "decline"]),
        ("accepted", ["cancel"], ["dispatch", "cancel"]),
        ("dispatched", [], ["submit_pod"]),
        ("delivered", ["confirm", "dispute"], []),
        ("flagged", [], []),
        ("completed", [], []),
        ("declined", [], []),
        ("cancelled", [], []),
    ],
)
async def test_allowed_actions_depend_on_reader_and_status(
    create_order, dealer, status, expected_requester_actions, expected_dealer_actions
):
    order = await create_order(status)

    assert order["allowedActions"] == expected_requester_actions
    assert (await get_order(dealer, order))["allowedActions"] == expected_dealer_actions


@pytest.mark.parametrize("status", ["accepted", "dispatched", "delivered", "flagged"])
async def test_parties_see_each_others_phone_after_acceptance(create_order, dealer, status):
    order = await create_order(status)

    assert order["counterpartyPhone"] == "+919000000003"
    assert (await get_order(dealer, order))["counterpartyPhone"] == "+919000000001"


@pytest.mark.parametrize("status", ["requested", "declined", "cancelled", "completed"])
async def test_phone_is_hidden_before_acceptance_and_after_closing(create_order, status):
    assert "9000000003" not in str(await create_order(status))


async def test_timeline_lists_events_oldest_first(create_order):
    events = (await create_order("declined"))["events"]

    assert [(event["status"], event["actor"], event["reason"]) for event in events] == [
        ("requested", "requester", None),
        ("declined", "dealer", "No stock"),
    ]


async def test_open_order_estimates_at_the_readers_tier(create_order, dealer, call_service):
    await call_service(set_lifetime_points, dealer, 20_000)

    order = await get_order(dealer, await create_order())

    assert order["points"] == {
        "lines": [
            {"productLine": "rebar", "quantityKg": 2000, "pointsPerTonne": 50, "points": 100}
        ],
        "basePoints": 100,
        "tier": "gold",
        "multiplier": 1.25,
        "totalPoints": 125,
        "isAwarded": False,
    }


async def test_completed_order_keeps_the_tier_of_its_award(create_order, mistri, call_service):
    await call_service(set_lifetime_points, mistri, 4_990)

    points = (await create_order("completed"))["points"]

    assert (points["tier"], points["totalPoints"], points["isAwarded"]) == ("bronze", 100, True)


@pytest.mark.parametrize(
    ("status", "expected_time"), [("delivered", "2027-08-19T06:00:00Z"), ("flagged", None)]
)
async def test_only_a_delivered_order_has_a_completion_time(create_order, status, expected_time):
    assert (await create_order(status))["autoCompleteAt"] == expected_time
