from uuid import UUID

from app.catalog.models import ProductLine
from app.core.schemas import ResponseModel


class LocalizedText(ResponseModel):
    en: str
    hi: str


class ProductPublic(ResponseModel):
    id: UUID
    line: ProductLine
    display_name: LocalizedText
    points_per_tonne: int
    active: bool
