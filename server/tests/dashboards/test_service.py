from datetime import datetime

import pytest

from tests.support.orders import create_order_in_status
from tests.support.points import add_balance


async def get_dashboard_field(client, field):
    return (await client.get_json("/dashboard"))[field]


async def test_new_mistri_has_an_empty_dashboard(mistri, architect, dealer):
    await create_order_in_status(architect, dealer, "delivered")

    assert await mistri.get_json("/dashboard") == {
        "role": "mistri",
        "wallet": {"balance": 0, "lifetimePoints": 0, "tier": "bronze"},
        "unreadNotificationCount": 0,
        "hasOrders": False,
        "statusCounts": {
            "requested": 0,
            "accepted": 0,
            "dispatched": 0,
            "delivered": 0,
            "flagged": 0,
        },
        "awaitingConfirmation": [],
        "recentTransactions": [],
    }


async def test_closed_order_ends_the_empty_state(create_order, mistri):
    await create_order("cancelled")

    assert await get_dashboard_field(mistri, "hasOrders") is True


async def test_both_parties_get_counts_of_active_orders(create_order, mistri, dealer):
    for status in ("requested", "requested", "accepted", "delivered", "flagged", "declined"):
        await create_order(status)

    expected = {"requested": 2, "accepted": 1, "dispatched": 0, "delivered": 1, "flagged": 1}
    assert await get_dashboard_field(mistri, "statusCounts") == expected
    assert await get_dashboard_field(dealer, "statusCounts") == expected


async def test_three_oldest_deliveries_await_confirmation(create_order, mistri):
    for note in "abcd":
        await create_order("delivered", note=note)

    orders = await get_dashboard_field(mistri, "awaitingConfirmation")

    assert [order["note"] for order in orders] == ["a", "b", "c"]


async def test_last_five_transactions_are_shown(mistri, call_service):
    for points in range(1, 7):
        await call_service(add_balance, mistri, points)

    transactions = await get_dashboard_field(mistri, "recentTransactions")

    assert [transaction["points"] for transaction in transactions] == [6, 5, 4, 3, 2]


@pytest.fixture
async def four_projects(architect, dealer):
    for name in "ABCD":
        await create_order_in_status(architect, dealer, projectName=name)


async def test_architect_sees_the_latest_three_projects(architect, four_projects):
    projects = await get_dashboard_field(architect, "projects")

    assert [project["name"] for project in projects] == ["D", "C", "B"]


async def test_project_count_includes_projects_not_shown(architect, four_projects):
    assert await get_dashboard_field(architect, "projectCount") == 4


async def test_orders_to_dispatch_sort_by_preferred_date(create_order, dealer):
    for date in ("2027-08-20", "2027-08-17", "2027-08-25"):
        await create_order("accepted", preferredDate=date)

    orders = await get_dashboard_field(dealer, "toDispatch")

    assert [order["preferredDate"] for order in orders] == [
        "2027-08-17",
        "2027-08-20",
        "2027-08-25",
    ]


async def test_only_dispatched_orders_await_proof(create_order, dealer):
    dispatched_order = await create_order("dispatched")
    await create_order("delivered")

    orders = await get_dashboard_field(dealer, "awaitingProof")

    assert [order["id"] for order in orders] == [dispatched_order["id"]]


async def test_dispatch_count_and_its_list_start_at_midnight_in_india(create_order, dealer, clock):
    clock.move_to(datetime.fromisoformat("2027-08-17T23:59:00+05:30"))
    await create_order("dispatched")
    clock.shift(60)

    todays_order = await create_order("completed")

    assert await get_dashboard_field(dealer, "dispatchedTodayCount") == 1
    assert await dealer.list_values("/orders", "id", dispatchedToday=True) == [todays_order["id"]]
