from enum import StrEnum, auto
from uuid import UUID

from pydantic import BaseModel


class Resource(StrEnum):
    ORDERS = auto()
    WALLET = auto()
    REDEMPTIONS = auto()
    NOTIFICATIONS = auto()
    PROFILE = auto()


class LiveUpdate(BaseModel):
    """The NOTIFY payload: a hint that these users should refetch these resources."""

    user_ids: list[UUID]
    resources: list[Resource]


class SocketCredentials(BaseModel):
    token: str
