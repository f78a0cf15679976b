from datetime import timedelta

import pytest

from tests.backoffice.browser import get_link, get_text, list_texts
from tests.support.orders import post_pod
from tests.support.points import add_balance, create_redemption


def list_row_titles(response):
    return list_texts(response, ".row .identity strong")


def format_titles(*orders):
    return [f"Order {order['orderNumber']}" for order in orders]


async def test_overview_counts_what_is_waiting(browser, create_order, mistri, call_service, clock):
    for status in ["flagged", "flagged", "dispatched", "delivered", "requested"]:
        await create_order(status)
    await call_service(add_balance, mistri, 5000)
    await create_redemption(mistri, 400)
    await create_redemption(mistri, 4000)
    clock.shift(timedelta(days=7))

    response = await browser.sign_in("priya")

    assert list_texts(response, ".figures strong") == ["2", "1", "1"]


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=7, seconds=-1), 0), (timedelta(days=7), 1)]
)
async def test_proof_is_overdue_after_7_days(browser, create_order, clock, age, expected_count):
    await create_order("dispatched")
    clock.shift(age)

    response = await browser.sign_in("priya", path="/missing-proof")

    assert len(list_row_titles(response)) == expected_count


async def test_flagged_deliveries_page_oldest_first(operator, create_order):
    orders = [await create_order("flagged") for _ in range(21)]

    first_page = await operator.get("/flagged")
    second_page = await operator.get(get_link(first_page, "[rel=next]"))

    assert list_row_titles(first_page) + list_row_titles(second_page) == format_titles(*orders)


async def test_late_pod_keeps_an_orders_position(operator, create_order, dealer, clock):
    older_order = await create_order("dispatched")
    await operator.submit_form(f"/orders/{older_order['orderNumber']}", "flag")
    clock.shift(timedelta(hours=1))
    newer_order = await create_order("flagged")
    clock.shift(timedelta(hours=1))

    await post_pod(dealer, older_order)

    response = await operator.get("/flagged")
    assert list_row_titles(response) == format_titles(older_order, newer_order)


async def test_next_review_opens_the_oldest_delivery(operator, create_order):
    oldest_order = await create_order("flagged")
    await create_order("flagged")

    assert list_texts(await operator.get("/flagged/next"), "h1") == format_titles(oldest_order)


async def test_next_review_of_an_empty_queue_shows_the_empty_state(operator):
    response = await operator.get("/flagged/next")

    assert get_text(response, ".empty-state strong") == "No more deliveries to review"
