from datetime import timedelta
from uuid import UUID

import pytest

from app.account_deletion.jobs import erase_deleted_accounts
from app.deliveries.jobs import delete_unattached_photos
from app.orders.jobs import complete_due_orders
from app.redemptions.jobs import pay_due_redemptions
from app.redemptions.models import Redemption
from tests.support.orders import create_order_in_status, get_order, post_action
from tests.support.points import BANK_DETAILS, add_balance, create_redemption


async def delete_and_erase(client, job_context):
    await client.delete("/me")
    await erase_deleted_accounts(job_context)


async def get_stored_details(session, redemption):
    return (await session.get(Redemption, UUID(redemption["id"]))).details


@pytest.fixture
async def unsettled_redemption(mistri, call_service, job_context):
    await call_service(add_balance, mistri, 400)
    redemption = await create_redemption(mistri, 400)
    await delete_and_erase(mistri, job_context)
    return redemption


async def test_requesters_data_is_erased_from_a_closed_order(
    create_order, mistri, dealer, job_context
):
    order = await create_order("completed", note="Blue gate", projectName="Own house")

    await delete_and_erase(mistri, job_context)

    erased = await get_order(dealer, order)
    assert [erased[field] for field in ("address", "sitePin", "note", "projectName")] == [None] * 4
    assert (erased["pod"]["capturedPin"], erased["pod"]["photoUrls"]) == (None, [])


async def test_requesters_reasons_are_erased(create_order, mistri, dealer, job_context):
    order = await create_order()
    await post_action(mistri, order, "cancel", reason="Call Ramesh")

    await delete_and_erase(mistri, job_context)

    assert (await get_order(dealer, order))["events"][-1]["reason"] is None


async def test_photos_are_deleted_from_the_media_store(create_order, mistri, client, job_context):
    order = await create_order("completed")
    await delete_and_erase(mistri, job_context)

    await delete_unattached_photos(job_context)

    assert (await client.get(order["pod"]["photoUrls"][0])).status_code == 404


async def test_open_order_keeps_its_address(create_order, mistri, dealer, job_context):
    order = await create_order("dispatched")

    await delete_and_erase(mistri, job_context)

    assert (await get_order(dealer, order))["address"] == "Plot 14, Kidwai Nagar"


async def test_order_that_closes_later_is_erased(create_order, mistri, dealer, job_context, clock):
    order = await create_order("delivered")
    await delete_and_erase(mistri, job_context)
    clock.shift(timedelta(hours=48))
    await complete_due_orders(job_context)

    await erase_deleted_accounts(job_context)

    assert (await get_order(dealer, order))["address"] is None


async def test_dealer_deletion_keeps_the_requesters_data(create_order, mistri, dealer, job_context):
    order = await create_order("completed")

    await delete_and_erase(dealer, job_context)

    assert (await get_order(mistri, order))["address"] == "Plot 14, Kidwai Nagar"


async def test_unsettled_redemption_keeps_its_details(unsettled_redemption, call_service):
    assert await call_service(get_stored_details, unsettled_redemption) == BANK_DETAILS


async def test_redemption_that_settles_later_is_erased(
    unsettled_redemption, call_service, job_context
):
    await pay_due_redemptions(job_context)

    await erase_deleted_accounts(job_context)

    assert await call_service(get_stored_details, unsettled_redemption) == {}


async def test_waiting_account_does_not_block_a_later_one(
    create_order, mistri, architect, dealer, job_context, clock, monkeypatch
):
    monkeypatch.setattr("app.job_processing.MAX_ROWS_PER_RUN", 1)
    await create_order("dispatched")
    closed_order = await create_order_in_status(architect, dealer, "cancelled")
    await delete_and_erase(mistri, job_context)
    clock.shift(timedelta(minutes=1))

    await delete_and_erase(architect, job_context)

    assert (await get_order(dealer, closed_order))["address"] is None
