import pytest

from tests.backoffice.browser import get_text, list_texts, parse_html
from tests.support.orders import get_order, get_status, post_pod
from tests.support.points import get_balance, list_ledger
from tests.support.races import race_requests


@pytest.fixture
async def flagged_order(create_order):
    return await create_order("flagged")


def get_path(order):
    return f"/orders/{order['orderNumber']}"


async def decide_order(operator, order, action, **values):
    return await operator.submit_form(get_path(order), "decision", action=action, **values)


async def test_completion_pays_both_parties(operator, flagged_order, mistri, dealer):
    await decide_order(operator, flagged_order, "complete_order")

    assert (await get_balance(mistri), await get_balance(dealer)) == (100, 100)


async def test_cancellation_pays_nobody(operator, flagged_order, mistri):
    await decide_order(operator, flagged_order, "cancel_order")

    assert (await get_status(mistri, flagged_order), await get_balance(mistri)) == ("cancelled", 0)


async def test_parties_see_the_reason(operator, flagged_order, dealer):
    await decide_order(operator, flagged_order, "cancel_order", reason=" Wrong\r\nsite ")

    assert (await get_order(dealer, flagged_order))["events"][-1]["reason"] == "Wrong\nsite"


async def test_timeline_shows_operator_time_and_reason(operator, flagged_order):
    response = await decide_order(operator, flagged_order, "complete_order", reason="Called them")

    assert (
        get_text(response, ".timeline li:last-child")
        == "Completed Priya Nair · 17 Aug 2027, 11:30 am IST Called them"
    )


@pytest.mark.parametrize(
    ("action", "reason", "expected"),
    [
        ("", "Checked", "Choose one of these."),
        ("add_points", "Checked", "Choose one of these."),
        ("complete_order", "  ", "Fill this in."),
        ("complete_order", "x" * 501, "Use at most 500 characters."),
        ("complete_order", "a\x00b", "This must not contain control characters."),
    ],
)
async def test_invalid_decision_names_its_cause(operator, flagged_order, action, reason, expected):
    response = await decide_order(operator, flagged_order, action, reason=reason)

    assert (response.status_code, list_texts(response, ".field-error")) == (422, [expected])


async def test_refusal_keeps_the_typed_reason(operator, flagged_order):
    response = await decide_order(operator, flagged_order, "", reason="Called </textarea> them")

    assert get_text(response, "textarea") == "Called </textarea> them"


async def test_refusal_keeps_the_choice(operator, flagged_order):
    response = await decide_order(operator, flagged_order, "cancel_order", reason="")

    assert parse_html(response).select_one("[checked]")["value"] == "cancel_order"


async def race_decisions(app, order, first_operator, second_operator):
    first_form = await first_operator.open_form(get_path(order), "decision")
    second_form = await second_operator.open_form(get_path(order), "decision")
    return await race_requests(
        app,
        first_form.submit(action="complete_order", reason="It arrived"),
        second_form.submit(action="cancel_order", reason="It never arrived"),
    )


async def test_first_of_two_racing_operators_wins(app, operator, second_operator, flagged_order):
    _, response = await race_decisions(app, flagged_order, operator, second_operator)

    assert (response.status_code, get_text(response, ".subtitle .badge")) == (409, "Completed")


async def test_refused_decision_is_not_recorded(app, operator, second_operator, flagged_order):
    await race_decisions(app, flagged_order, operator, second_operator)

    assert list_texts(await operator.get("/"), "#history q") == ["It arrived"]


async def test_repeated_submission_succeeds_and_pays_once(operator, flagged_order, mistri):
    form = await operator.open_form(get_path(flagged_order), "decision")
    await form.submit(action="complete_order", reason="It arrived")

    response = await form.submit(action="complete_order", reason="It arrived")

    assert (response.status_code, await list_ledger(mistri)) == (200, [("earn", 100)])


async def test_dispatched_order_can_be_flagged(operator, create_order, mistri):
    order = await create_order("dispatched")

    await operator.submit_form(get_path(order), "flag")

    assert (await get_order(mistri, order))["flagReasons"] == ["pod_missing"]


async def test_flag_is_refused_once_the_pod_has_arrived(operator, create_order, dealer):
    order = await create_order("dispatched")
    form = await operator.open_form(get_path(order), "flag")
    await post_pod(dealer, order)

    await form.submit(reason="No proof")

    assert await get_status(dealer, order) == "delivered"


async def test_decision_is_refused_if_an_unseen_pod_has_arrived(operator, create_order, dealer):
    order = await create_order("dispatched")
    await operator.submit_form(get_path(order), "flag")
    form = await operator.open_form(get_path(order), "decision")
    await post_pod(dealer, order)

    await form.submit(action="cancel_order", reason="No proof")

    assert await get_status(dealer, order) == "flagged"
