from hypothesis import given
from hypothesis import strategies as st

from app.orders.models import CLOSED_STATUSES, Actor, OrderAction, OrderStatus
from app.orders.transitions import TRANSITIONS, list_allowed_actions

MAX_HISTORY_LENGTH = 10


@st.composite
def draw_history(draw):
    """Take allowed actions until none remains; return the (actor, status) of each event."""
    history = [(Actor.REQUESTER, OrderStatus.REQUESTED)]
    has_pod = False
    while len(history) < MAX_HISTORY_LENGTH:
        _, status = history[-1]
        options = [
            (actor, action)
            for actor in Actor
            for action in list_allowed_actions(status, actor, has_pod=has_pod)
        ]
        if not options:
            break
        actor, action = draw(st.sampled_from(options))
        has_pod = has_pod or action is OrderAction.SUBMIT_POD
        history.append((actor, TRANSITIONS[status, actor][action].target))
    return history


@given(draw_history())
def test_every_history_closes_exactly_once(history):
    is_closed = [status in CLOSED_STATUSES for _, status in history]

    assert is_closed == [False] * (len(history) - 1) + [True]


@given(draw_history())
def test_dealer_never_completes_an_order(history):
    assert ("dealer", "completed") not in history


@given(draw_history())
def test_only_an_operator_closes_a_flagged_order(history):
    (_, previous_status), (closing_actor, _) = history[-2:]

    assert (previous_status == "flagged") == (closing_actor == "operator")
