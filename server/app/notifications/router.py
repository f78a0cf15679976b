from fastapi import APIRouter, status

from app.auth.dependencies import CurrentCaller, CurrentUser
from app.core.dependencies import PageQueryDep, SessionDep
from app.notifications import service
from app.notifications.schemas import DeviceCreate, NotificationPage

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: SessionDep, user: CurrentUser, query: PageQueryDep
) -> NotificationPage:
    return await service.list_notifications(session, user, query)


@router.post("/notifications/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notifications_read(session: SessionDep, user: CurrentUser) -> None:
    await service.mark_notifications_read(session, user.id)


@router.post("/devices", status_code=status.HTTP_204_NO_CONTENT)
async def register_device(
    session: SessionDep, caller: CurrentCaller, user: CurrentUser, body: DeviceCreate
) -> None:
    await service.register_device(session, user.id, caller.session_id, body)
