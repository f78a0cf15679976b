from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.clock import get_current_time
from app.job_processing import JobContext, process_due_rows
from app.orders.models import Actor, Order, OrderAction, OrderStatus
from app.orders.rules import AUTO_COMPLETE_DELAY
from app.orders.service import apply_transition


async def complete_order(session: AsyncSession, order: Order) -> None:
    await apply_transition(session, order, Actor.SYSTEM, OrderAction.COMPLETE)


async def complete_due_orders(context: JobContext) -> None:
    await process_due_rows(
        context,
        Order,
        Order.status == OrderStatus.DELIVERED,
        col(Order.pod_received_at) <= get_current_time() - AUTO_COMPLETE_DELAY,
        order_by=Order.updated_at,
        process_row=complete_order,
    )
