from dataclasses import replace
from datetime import timedelta

import pytest

from app.gateways.payout import PayoutOutcome, PayoutResult
from app.redemptions.jobs import pay_due_redemptions
from tests.backoffice.browser import get_text, list_texts
from tests.support.points import add_balance, create_redemption, get_balance, get_redemption
from tests.support.races import race_requests

PAYMENT = {"action": "record_payment", "provider_ref": "UTR123", "reason": "Paid by NEFT"}
FAILURE = {"action": "record_failure", "reason": "Account closed"}
RELEASE = {"action": "release_redemption", "reason": "Genuine orders"}
REJECTION = {"action": "reject_redemption", "reason": "False orders"}
VOUCHER = {"kind": "voucher", "details": {"brand": "Amazon"}}


def get_path(redemption):
    return f"/redemptions/{redemption['id']}"


async def get_fields(client, redemption, *names):
    current_redemption = await get_redemption(client, redemption)
    return [current_redemption[name] for name in names]


async def get_default_tab(operator):
    return get_text(await operator.get("/redemptions"), ".tabs [aria-current]")


@pytest.fixture(autouse=True)
async def opening_balance(mistri, call_service):
    await call_service(add_balance, mistri, 5000)


@pytest.fixture
def no_provider(app, gateways):
    app.state.gateways = replace(gateways, payout=None)


@pytest.fixture
async def held(mistri):
    return await create_redemption(mistri, 4000)


@pytest.fixture
async def payable(mistri, no_provider):
    return await create_redemption(mistri, 800)


@pytest.fixture
async def claimed(operator, payable):
    await operator.submit_form(get_path(payable), "claim")
    return payable


@pytest.fixture
async def unresolved(mistri, operator, gateways, job_context, clock):
    redemption = await create_redemption(mistri, 800, **VOUCHER)
    gateways.payout.outcome = PayoutOutcome.UNKNOWN
    await pay_due_redemptions(job_context)
    clock.shift(timedelta(hours=24))
    await pay_due_redemptions(job_context)
    await operator.sign_in("priya")
    return redemption


async def test_page_shows_the_full_account_number(operator, held):
    assert "Account number 001234564821" in get_text(await operator.get(get_path(held)))


async def test_page_totals_points_by_counterparty(operator, held, create_order):
    await create_order("completed")
    await create_order("completed")

    assert "Gupta Steel 2 orders +200" in get_text(await operator.get(get_path(held)))


async def test_held_redemption_is_listed_as_held(operator, held):
    assert await get_default_tab(operator) == "Held 1"


async def test_payable_redemption_is_listed_for_manual_payment(operator, payable):
    assert await get_default_tab(operator) == "Pay by hand 1"


async def test_unanswered_redemption_is_listed_as_unresolved(operator, unresolved):
    assert await get_default_tab(operator) == "Unresolved 1"


async def test_overview_names_the_stage(operator, unresolved, held):
    assert list_texts(await operator.get("/"), ".row .badge") == ["Unresolved", "Held"]


async def test_job_pays_a_released_redemption(operator, mistri, held, job_context):
    await operator.submit_form(get_path(held), "review", **RELEASE)

    await pay_due_redemptions(job_context)

    assert await get_fields(mistri, held, "status") == ["paid"]


async def test_rejection_returns_the_points(operator, mistri, held):
    await operator.submit_form(get_path(held), "review", **REJECTION)

    assert await get_balance(mistri) == 5000


async def test_user_sees_the_reason_of_a_rejection(operator, mistri, held):
    await operator.submit_form(get_path(held), "review", **REJECTION)

    assert await get_fields(mistri, held, "status", "failureReason") == ["failed", "False orders"]


async def test_rejection_racing_a_release_is_refused(app, operator, second_operator, mistri, held):
    first_form = await operator.open_form(get_path(held), "review")
    second_form = await second_operator.open_form(get_path(held), "review")

    _, response = await race_requests(
        app, first_form.submit(**RELEASE), second_form.submit(**REJECTION)
    )

    assert (response.status_code, await get_balance(mistri)) == (409, 1000)


async def test_refused_claim_names_the_first_operator(app, operator, second_operator, payable):
    first_form = await operator.open_form(get_path(payable), "claim")
    second_form = await second_operator.open_form(get_path(payable), "claim")

    _, response = await race_requests(app, first_form.submit(), second_form.submit())

    warning = get_text(response, ".highlighted .notice strong")
    assert (response.status_code, warning) == (409, "Priya Nair has claimed this")


async def test_manual_payment_shows_its_reference(operator, mistri, claimed):
    await operator.submit_form(get_path(claimed), "result", **PAYMENT)

    assert await get_fields(mistri, claimed, "status", "providerRef") == ["paid", "UTR123"]


async def test_manual_payment_needs_a_reference(operator, claimed):
    values = PAYMENT | {"provider_ref": " "}

    response = await operator.submit_form(get_path(claimed), "result", **values)

    assert list_texts(response, ".field-error") == ["Fill this in."]


async def test_manual_failure_returns_the_points(operator, mistri, claimed):
    await operator.submit_form(get_path(claimed), "result", **FAILURE)

    assert await get_balance(mistri) == 5000


async def test_failure_racing_a_payment_is_refused(app, operator, second_operator, mistri, claimed):
    first_form = await operator.open_form(get_path(claimed), "result")
    second_form = await second_operator.open_form(get_path(claimed), "result")

    _, response = await race_requests(
        app, first_form.submit(**PAYMENT), second_form.submit(**FAILURE)
    )

    assert (response.status_code, await get_balance(mistri)) == (409, 4200)


async def test_unresolved_voucher_is_paid_with_its_code(operator, mistri, unresolved):
    await operator.submit_form(get_path(unresolved), "result", **PAYMENT, voucher_code="GIFT-1")

    assert await get_fields(mistri, unresolved, "status", "voucherCode") == ["paid", "GIFT-1"]


async def test_paid_voucher_needs_its_code(operator, unresolved):
    response = await operator.submit_form(get_path(unresolved), "result", **PAYMENT)

    assert list_texts(response, ".field-error") == ["Fill this in."]


async def test_claim_is_refused_once_a_provider_is_configured(app, operator, payable, gateways):
    form = await operator.open_form(get_path(payable), "claim")
    app.state.gateways = gateways

    assert (await form.submit()).status_code == 409


async def test_job_racing_a_claim_pays_nothing(app, operator, payable, job_context, gateways):
    form = await operator.open_form(get_path(payable), "claim")

    await race_requests(app, form.submit(), pay_due_redemptions(job_context))

    assert gateways.payout.final_results == {}


async def test_claim_racing_the_job_is_refused(app, operator, payable, job_context):
    form = await operator.open_form(get_path(payable), "claim")

    _, response = await race_requests(app, pay_due_redemptions(job_context), form.submit())

    assert response.status_code == 409


async def test_failure_during_the_providers_call_is_refused(
    operator, mistri, payable, job_context, gateways
):
    form = await operator.open_form(get_path(payable), "claim")

    async def pay_after_the_operator_submits(_request):
        await form.submit(**FAILURE)
        return PayoutResult(outcome="paid")

    gateways.payout.request_payout = pay_after_the_operator_submits
    await pay_due_redemptions(job_context)

    assert await get_fields(mistri, payable, "status") == ["paid"]


@pytest.mark.parametrize("values", [PAYMENT, FAILURE, REJECTION])
async def test_settlement_between_retries_is_refused(
    operator, payable, job_context, gateways, values
):
    form = await operator.open_form(get_path(payable), "claim")
    gateways.payout.outcome = PayoutOutcome.UNKNOWN
    await pay_due_redemptions(job_context)

    assert (await form.submit(**values)).status_code == 409
