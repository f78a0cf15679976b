from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Query
from sqlmodel.ext.asyncio.session import AsyncSession

from app.auth.dependencies import CurrentRequester, CurrentUser
from app.core.dependencies import IdempotencyKey, MediaUrlSignerDep, SessionDep
from app.core.signing import MediaUrlSigner
from app.orders import creation, summaries
from app.orders.details import get_order_detail
from app.orders.models import OrderAction
from app.orders.schemas import (
    OrderCreate,
    OrderDetail,
    OrderDispatch,
    OrderPage,
    OrderQuery,
    OrderReason,
)
from app.orders.service import apply_party_action
from app.users.schemas import UserProfile

router = APIRouter(prefix="/orders", tags=["orders"])


@dataclass(frozen=True)
class OrderContext:
    """What every action route needs: the order in the path, and who acts on it."""

    session: AsyncSession
    user: UserProfile
    signer: MediaUrlSigner
    order_id: UUID

    async def apply_action(self, action: OrderAction, **details: str | None) -> OrderDetail:
        await apply_party_action(self.session, self.user, self.order_id, action, **details)
        return await get_order_detail(self.session, self.user, self.order_id, self.signer)


async def get_order_context(
    session: SessionDep, user: CurrentUser, signer: MediaUrlSignerDep, order_id: UUID
) -> OrderContext:
    return OrderContext(session, user, signer, order_id)


OrderContextDep = Annotated[OrderContext, Depends(get_order_context)]
# Optional here, because the transition table decides when a reason is required.
ReasonBody = Annotated[OrderReason, Body(default_factory=OrderReason)]
DispatchBody = Annotated[OrderDispatch, Body(default_factory=OrderDispatch)]


@router.post("")
async def create_order(
    session: SessionDep,
    user: CurrentRequester,
    signer: MediaUrlSignerDep,
    idempotency_key: IdempotencyKey,
    body: OrderCreate,
) -> OrderDetail:
    order_id = await creation.create_order(session, user, body, idempotency_key)
    return await get_order_detail(session, user, order_id, signer)


@router.get("")
async def list_orders(
    session: SessionDep, user: CurrentUser, query: Annotated[OrderQuery, Query()]
) -> OrderPage:
    """The caller's orders, newest first. `search` matches number, name, address and project."""
    return await summaries.list_orders(session, user, query)


@router.get("/{order_id}")
async def get_order(
    session: SessionDep, user: CurrentUser, signer: MediaUrlSignerDep, order_id: UUID
) -> OrderDetail:
    return await get_order_detail(session, user, order_id, signer)


@router.post("/{order_id}/accept")
async def accept_order(context: OrderContextDep) -> OrderDetail:
    return await context.apply_action(OrderAction.ACCEPT)


@router.post("/{order_id}/decline")
async def decline_order(context: OrderContextDep, body: ReasonBody) -> OrderDetail:
    """Requires a reason."""
    return await context.apply_action(OrderAction.DECLINE, reason=body.reason)


@router.post("/{order_id}/dispatch")
async def dispatch_order(context: OrderContextDep, body: DispatchBody) -> OrderDetail:
    return await context.apply_action(OrderAction.DISPATCH, vehicle_number=body.vehicle_number)


@router.post("/{order_id}/cancel")
async def cancel_order(context: OrderContextDep, body: ReasonBody) -> OrderDetail:
    """Requires a reason from the dealer, but not from the requester."""
    return await context.apply_action(OrderAction.CANCEL, reason=body.reason)


@router.post("/{order_id}/confirm")
async def confirm_order(context: OrderContextDep) -> OrderDetail:
    return await context.apply_action(OrderAction.CONFIRM)


@router.post("/{order_id}/dispute")
async def dispute_order(context: OrderContextDep, body: ReasonBody) -> OrderDetail:
    """Requires a reason."""
    return await context.apply_action(OrderAction.DISPUTE, reason=body.reason)
