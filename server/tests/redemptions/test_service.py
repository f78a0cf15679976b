import asyncio
from collections import Counter
from datetime import datetime, timedelta
from uuid import UUID

import pytest

from app.gateways.payout import PayoutOutcome
from app.redemptions.jobs import pay_due_redemptions
from app.users.service import set_user_verified
from tests.support.client import get_error, get_field_errors
from tests.support.points import (
    BANK_DETAILS,
    add_balance,
    create_redemption,
    get_balance,
    get_redemption,
    post_redemption,
)


@pytest.fixture
async def large_balance(mistri, call_service):
    await call_service(add_balance, mistri, 99_000)


@pytest.fixture
async def failed_redemption(mistri, large_balance, gateways, job_context):
    gateways.payout.outcome = PayoutOutcome.FAILED
    await create_redemption(mistri, 2000)
    await pay_due_redemptions(job_context)


async def test_points_are_deducted_at_creation(mistri):
    await create_redemption(mistri, 1000)

    assert await get_balance(mistri) == 0


async def test_point_is_worth_25_paise(mistri):
    assert (await create_redemption(mistri, 403))["rupees"] == 100.75


async def test_amount_below_400_is_refused(mistri):
    assert get_field_errors(await post_redemption(mistri, 399)) == {"points": ("too_small", 400)}


@pytest.mark.parametrize("points", [1001, 10**30])
async def test_amount_above_the_balance_is_refused(mistri, points):
    assert get_error(await post_redemption(mistri, points)) == (409, "insufficient_balance")


async def test_ifsc_is_normalized(mistri):
    details = BANK_DETAILS | {"ifsc": " barb0obrixx "}

    redemption = await create_redemption(mistri, 400, details=details)

    assert redemption["details"]["ifsc"] == "BARB0OBRIXX"


async def test_account_number_is_masked_in_every_response(mistri):
    created = await create_redemption(mistri, 400)

    responses = [
        created,
        await get_redemption(mistri, created),
        *await mistri.list_items("/redemptions"),
    ]

    assert [response["details"]["accountNumber"] for response in responses] == ["•••• 4821"] * 3


@pytest.mark.parametrize(
    ("kind", "details", "expected_errors"),
    [
        ("bank_transfer", BANK_DETAILS | {"ifsc": "SBIN1001234"}, {"details.ifsc": "invalid_ifsc"}),
        ("recharge", {"mobileOperator": "Jio", "phone": "123"}, {"details.phone": "invalid_phone"}),
        (
            "recharge",
            {"mobileOperator": "Other", "phone": "9123456789"},
            {"details.mobileOperator": "invalid"},
        ),
        ("voucher", {"brand": "Other"}, {"details.brand": "invalid"}),
        ("voucher", BANK_DETAILS, {"details.brand": "required"}),
        ("voucher", None, {"details": "required"}),
        ("cash", {}, {"kind": "invalid"}),
    ],
)
async def test_invalid_detail_is_named(mistri, kind, details, expected_errors):
    response = await post_redemption(mistri, 400, kind=kind, details=details)

    assert get_field_errors(response) == expected_errors


@pytest.mark.parametrize("request_count", [2, 20])
async def test_concurrent_redemptions_never_exceed_the_balance(mistri, request_count):
    responses = await asyncio.gather(*(post_redemption(mistri, 800) for _ in range(request_count)))

    assert [response.status_code for response in responses].count(409) == request_count - 1
    assert await get_balance(mistri) == 200


async def test_concurrent_redemptions_never_exceed_the_daily_cap(mistri, large_balance):
    responses = await asyncio.gather(*(post_redemption(mistri, 400) for _ in range(20)))

    assert Counter(map(get_error, responses)) == {
        (200, None): 3,
        (409, "redemption_limit_reached"): 17,
    }


@pytest.mark.parametrize(
    ("time", "expected_status"),
    [("2027-08-17T23:59:59+05:30", 409), ("2027-08-18T00:00:00+05:30", 200)],
)
async def test_cap_resets_at_midnight_in_india(mistri, large_balance, clock, time, expected_status):
    for _ in range(3):
        await create_redemption(mistri, 400)
    clock.move_to(datetime.fromisoformat(time))

    assert (await post_redemption(mistri, 400)).status_code == expected_status


async def test_allowance_counts_only_unfailed_redemptions(mistri, failed_redemption):
    await create_redemption(mistri, 400)

    assert await mistri.get_json("/redemptions/allowance") == {"remainingToday": 2}


async def test_concurrent_requests_with_one_key_get_one_redemption(mistri):
    redemptions = await asyncio.gather(
        *(create_redemption(mistri, 800, key="a") for _ in range(10))
    )

    assert len({redemption["id"] for redemption in redemptions}) == 1


async def test_retry_succeeds_after_the_cap_is_reached(mistri, large_balance):
    redemptions = [await create_redemption(mistri, 400, key=key) for key in "abc"]

    assert await create_redemption(mistri, 400, key="c") == redemptions[2]


@pytest.mark.parametrize(("points", "expected_review"), [(400, False), (401, True)])
async def test_total_above_2000_requires_review(mistri, large_balance, points, expected_review):
    await create_redemption(mistri, 1600)

    assert (await create_redemption(mistri, points))["requiresReview"] is expected_review


@pytest.mark.parametrize(("points", "expected_review"), [(40_000, False), (40_001, True)])
async def test_verified_total_above_40000_requires_review(
    mistri, large_balance, call_service, points, expected_review
):
    await call_service(set_user_verified, UUID(mistri.user_id), is_verified=True)

    assert (await create_redemption(mistri, points))["requiresReview"] is expected_review


@pytest.mark.parametrize(("age_days", "expected_review"), [(29, True), (31, False)])
async def test_review_total_covers_30_days(mistri, large_balance, clock, age_days, expected_review):
    await create_redemption(mistri, 2000)
    clock.shift(timedelta(days=age_days))

    assert (await create_redemption(mistri, 400))["requiresReview"] is expected_review


async def test_review_total_ignores_failed_redemptions(mistri, failed_redemption):
    assert (await create_redemption(mistri, 2000))["requiresReview"] is False


@pytest.mark.parametrize(
    ("phone", "expected_review"), [("+919000000001", True), ("+919000000009", False)]
)
async def test_review_total_follows_the_phone_after_deletion(
    mistri, large_balance, create_user, call_service, phone, expected_review
):
    await create_redemption(mistri, 2000)
    await mistri.delete("/me")
    new_user = await create_user("mistri", phone)
    await call_service(add_balance, new_user, 400)

    assert (await create_redemption(new_user, 400))["requiresReview"] is expected_review


async def test_redemptions_page_newest_first(mistri):
    await create_redemption(mistri, 400)
    await create_redemption(mistri, 500)

    assert await mistri.list_values_by_page("/redemptions", "points", limit=1) == [[500], [400]]
