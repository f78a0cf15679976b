from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field

from app.core.models import TableModel, create_enum_type


class ProductLine(StrEnum):
    REBAR = auto()
    PREMIUM_BAR = auto()
    WIRES = auto()
    ROUND = auto()
    SQUARE = auto()
    ANGLES = auto()
    CHANNELS = auto()
    GIRDERS = auto()


class Product(TableModel, table=True):
    __tablename__ = "products"
    __table_args__ = (CheckConstraint("points_per_tonne >= 0", name="rate_not_negative"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    line: ProductLine = Field(sa_type=create_enum_type(ProductLine), unique=True)
    name_en: str
    name_hi: str
    points_per_tonne: int
    active: bool = True
    display_index: int
