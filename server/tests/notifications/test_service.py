from app.gateways.payout import PayoutOutcome
from app.redemptions.jobs import pay_due_redemptions
from tests.support.points import add_balance, create_redemption, set_lifetime_points


async def get_latest_body(client):
    return (await client.list_values("/notifications", "body"))[0]


async def test_requester_is_notified_of_the_dealers_actions(create_order, mistri):
    await create_order("completed")

    types = await mistri.list_values("/notifications", "type")

    assert types == ["points_awarded", "order_delivered", "order_dispatched", "order_accepted"]


async def test_dealer_is_notified_of_the_requesters_actions(create_order, dealer):
    await create_order("completed")

    types = await dealer.list_values("/notifications", "type")

    assert types == ["points_awarded", "order_completed", "order_requested"]


async def test_new_tier_is_announced_once(create_order, mistri, call_service):
    await call_service(set_lifetime_points, mistri, 4_990)

    await create_order("completed")
    await create_order("completed")

    assert (await mistri.list_values("/notifications", "title")).count("You reached Silver!") == 1


async def test_quantity_uses_indian_grouping(create_order, dealer):
    await create_order(quantity_kg=100_000)

    assert "Ramesh Kumar wants 1,00,000 kg of steel" in await get_latest_body(dealer)


async def test_earlier_notification_follows_a_language_change(create_order, dealer):
    await create_order()

    await dealer.patch("/me", json={"language": "hi"})

    assert "Ramesh Kumar को 2,000 किलो माल चाहिए" in await get_latest_body(dealer)


async def test_braces_in_a_name_stay_text(create_order, mistri, dealer):
    await mistri.patch("/me", json={"name": "{quantity}"})

    await create_order()

    assert (await get_latest_body(dealer)).startswith("{quantity} wants")


async def test_failed_payout_is_announced(mistri, call_service, gateways, job_context):
    await call_service(add_balance, mistri, 1000)
    await create_redemption(mistri, 402)
    gateways.payout.outcome = PayoutOutcome.FAILED

    await pay_due_redemptions(job_context)

    assert "Your ₹100.50 bank transfer failed" in await get_latest_body(mistri)


async def test_deduction_is_announced_with_its_sign(mistri, call_service):
    await call_service(add_balance, mistri, 2000)
    await call_service(add_balance, mistri, -1500)

    assert (await mistri.list_values("/notifications", "title"))[0] == "Points corrected: -1,500"


async def test_marking_read_affects_only_the_caller(create_order, mistri, dealer):
    await create_order("dispatched")

    await mistri.post("/notifications/read")

    assert await mistri.list_values("/notifications", "isRead") == [True, True]
    assert await dealer.list_values("/notifications", "isRead") == [False]


async def test_dashboard_counts_unread_notifications(create_order, dealer):
    await create_order()
    await dealer.post("/notifications/read")

    await create_order()

    assert (await dealer.get_json("/dashboard"))["unreadNotificationCount"] == 1
