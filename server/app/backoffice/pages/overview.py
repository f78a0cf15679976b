from fastapi import APIRouter, Response

from app.backoffice.audit import list_activity
from app.backoffice.context import PageContextDep
from app.backoffice.queues import (
    WAITING_QUEUES,
    OrderQueue,
    list_order_queue,
    list_redemption_queue,
)
from app.core.pagination import PageQuery

PREVIEW_QUERY = PageQuery(limit=4)

router = APIRouter()


@router.get("/")
async def show_overview(context: PageContextDep, history_cursor: str | None = None) -> Response:
    session = context.session
    return await context.render_page(
        "overview.html",
        flagged=await list_order_queue(session, OrderQueue.FLAGGED, PREVIEW_QUERY),
        missing_pod=await list_order_queue(session, OrderQueue.MISSING_POD, PREVIEW_QUERY),
        redemptions=await list_redemption_queue(
            session, WAITING_QUEUES, PREVIEW_QUERY, has_provider=context.has_provider
        ),
        history=await list_activity(session, history_cursor),
    )
