from datetime import datetime
from uuid import UUID

from sqlmodel import ARRAY, Field, String

from app.core.models import TableModel


class ProofOfDelivery(TableModel, table=True):
    __tablename__ = "proofs_of_delivery"

    order_id: UUID = Field(foreign_key="orders.id", primary_key=True)
    photo_keys: list[str] = Field(sa_type=ARRAY(String))
    captured_lat: float | None
    captured_lng: float | None
    accuracy_m: float | None
    distance_m: float | None
    is_mock_location: bool
    note: str | None
    # From the phone's clock, so no rule reads it. Rules use Order.pod_received_at.
    captured_at: datetime


class UnattachedPhoto(TableModel, table=True):
    """A stored photo that no POD refers to. A job deletes it once its order is closed."""

    __tablename__ = "unattached_photos"

    key: str = Field(primary_key=True)
    order_id: UUID = Field(foreign_key="orders.id", index=True)
