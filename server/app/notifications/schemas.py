from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.pagination import Page
from app.core.schemas import RequestModel, ResponseModel
from app.notifications.models import DevicePlatform, NotificationType


class DeviceCreate(RequestModel):
    push_token: str = Field(min_length=1, max_length=1024, pattern="^[!-~]+$")
    platform: DevicePlatform


class NotificationPublic(ResponseModel):
    id: UUID
    type: NotificationType
    title: str
    body: str
    order_id: UUID | None
    redemption_id: UUID | None
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationPublic]):
    pass
