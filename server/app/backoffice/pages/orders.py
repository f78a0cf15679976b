from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.actions import ActionHandler, ActionHandlers, RecordChangedError
from app.backoffice.audit import list_history
from app.backoffice.context import PageContextDep
from app.backoffice.forms import ActionForm
from app.backoffice.models import OperatorAction
from app.backoffice.order_review import load_order_review
from app.backoffice.queues import OrderQueue, list_order_queue
from app.backoffice.rendering import BASE_PATH, redirect_to
from app.core.dependencies import MediaUrlSignerDep
from app.core.errors import ApiError, ErrorCode
from app.core.pagination import MAX_BIGINT, PageQuery
from app.orders.models import Order, OrderAction
from app.orders.service import apply_operator_action, lock_order

ORDER_ACTIONS = {
    OperatorAction.COMPLETE_ORDER: OrderAction.COMPLETE,
    OperatorAction.CANCEL_ORDER: OrderAction.CANCEL,
    OperatorAction.FLAG_ORDER: OrderAction.FLAG_MISSING_POD,
}

OrderNumber = Annotated[int, Path(ge=0, le=MAX_BIGINT)]

router = APIRouter()


class DecisionForm(ActionForm):
    # A late POD leaves the order flagged, so the status alone does not reveal a stale page.
    was_pod_shown: bool


async def decide_order(
    action: OrderAction, session: AsyncSession, order_id: UUID, form: DecisionForm
) -> None:
    order = await lock_order(session, order_id)
    if order.pod_received_at is not None and not form.was_pod_shown:
        raise RecordChangedError
    await apply_operator_action(session, order_id, action, form.reason)


HANDLERS: ActionHandlers = {
    operator_action: ActionHandler(DecisionForm, partial(decide_order, order_action))
    for operator_action, order_action in ORDER_ACTIONS.items()
}


async def get_order(session: AsyncSession, order_number: int) -> Order:
    order = (await session.exec(select(Order).where(Order.order_number == order_number))).first()
    if order is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Order {order_number} does not exist")
    return order


@router.get("/flagged")
async def list_flagged_orders(context: PageContextDep, cursor: str | None = None) -> Response:
    page = await list_order_queue(context.session, OrderQueue.FLAGGED, PageQuery(cursor=cursor))
    return await context.render_page("orders/flagged.html", page=page)


@router.get("/flagged/next")
async def open_oldest_flagged_order(context: PageContextDep) -> Response:
    page = await list_order_queue(context.session, OrderQueue.FLAGGED, PageQuery(limit=1))
    if not page.items:
        return redirect_to(f"{BASE_PATH}/flagged")
    return redirect_to(f"{BASE_PATH}/orders/{page.items[0]['order_number']}")


@router.get("/missing-proof")
async def list_orders_without_pod(context: PageContextDep, cursor: str | None = None) -> Response:
    page = await list_order_queue(context.session, OrderQueue.MISSING_POD, PageQuery(cursor=cursor))
    return await context.render_page("orders/missing_pod.html", page=page)


@router.get("/orders/{order_number}")
async def show_order(
    context: PageContextDep, signer: MediaUrlSignerDep, order_number: OrderNumber
) -> Response:
    order = await get_order(context.session, order_number)
    review = await load_order_review(context.session, order)
    history = await list_history(context.session, order.id)
    return await context.render_page(
        "orders/detail.html",
        order=order,
        review=review,
        photo_urls=[signer.create_url(key) for key in review.pod.photo_keys] if review.pod else [],
        operator_names={
            ORDER_ACTIONS[entry["action"]]: entry["operator_name"] for entry in history.items
        },
    )


@router.post("/orders/{order_number}")
async def change_order(
    context: PageContextDep, signer: MediaUrlSignerDep, order_number: OrderNumber
) -> Response:
    order = await get_order(context.session, order_number)
    if await context.save_form(HANDLERS, order.id):
        return context.reload_page()
    return await show_order(context, signer, order_number)
