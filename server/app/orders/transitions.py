"""The order status table: who may move an order, from which status, and to which."""

from dataclasses import dataclass

from app.orders.models import Actor, FlagReason
from app.orders.models import OrderAction as Action
from app.orders.models import OrderStatus as Status
from app.users.models import Role


@dataclass(frozen=True)
class Transition:
    target: Status
    requires_reason: bool = False
    flag_reason: FlagReason | None = None


TRANSITIONS: dict[tuple[Status, Actor], dict[Action, Transition]] = {
    (Status.REQUESTED, Actor.DEALER): {
        Action.ACCEPT: Transition(Status.ACCEPTED),
        Action.DECLINE: Transition(Status.DECLINED, requires_reason=True),
    },
    (Status.REQUESTED, Actor.REQUESTER): {Action.CANCEL: Transition(Status.CANCELLED)},
    (Status.ACCEPTED, Actor.DEALER): {
        Action.DISPATCH: Transition(Status.DISPATCHED),
        Action.CANCEL: Transition(Status.CANCELLED, requires_reason=True),
    },
    (Status.ACCEPTED, Actor.REQUESTER): {Action.CANCEL: Transition(Status.CANCELLED)},
    # A POD that fails verification brings flag reasons, which make the target FLAGGED.
    (Status.DISPATCHED, Actor.DEALER): {Action.SUBMIT_POD: Transition(Status.DELIVERED)},
    (Status.DISPATCHED, Actor.OPERATOR): {
        Action.FLAG_MISSING_POD: Transition(
            Status.FLAGGED, requires_reason=True, flag_reason=FlagReason.POD_MISSING
        ),
    },
    (Status.DELIVERED, Actor.REQUESTER): {
        Action.CONFIRM: Transition(Status.COMPLETED),
        Action.DISPUTE: Transition(
            Status.FLAGGED, requires_reason=True, flag_reason=FlagReason.DISPUTED
        ),
    },
    (Status.DELIVERED, Actor.SYSTEM): {Action.COMPLETE: Transition(Status.COMPLETED)},
    (Status.FLAGGED, Actor.DEALER): {Action.SUBMIT_POD: Transition(Status.FLAGGED)},
    (Status.FLAGGED, Actor.OPERATOR): {
        Action.COMPLETE: Transition(Status.COMPLETED, requires_reason=True),
        Action.CANCEL: Transition(Status.CANCELLED, requires_reason=True),
    },
    # Account deletion uses these, so that no order waits for a deleted user.
    (Status.REQUESTED, Actor.SYSTEM): {Action.CANCEL: Transition(Status.CANCELLED)},
    (Status.ACCEPTED, Actor.SYSTEM): {Action.CANCEL: Transition(Status.CANCELLED)},
    (Status.DISPATCHED, Actor.SYSTEM): {
        Action.FLAG_MISSING_POD: Transition(Status.FLAGGED, flag_reason=FlagReason.POD_MISSING),
    },
}

ACTOR_PERMISSIONS = {
    (actor, action) for (_, actor), transitions in TRANSITIONS.items() for action in transitions
}


def get_party(role: Role) -> Actor:
    return Actor.DEALER if role is Role.DEALER else Actor.REQUESTER


def list_allowed_actions(status: Status, actor: Actor, *, has_pod: bool) -> list[Action]:
    actions = TRANSITIONS.get((status, actor), {})
    return [action for action in actions if not (action is Action.SUBMIT_POD and has_pod)]
