from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.catalog.models import Product
from app.catalog.schemas import LocalizedText, ProductPublic
from app.core.database import fetch_rows, select_columns

SELECT_PRODUCTS = select_columns(
    Product.id,
    Product.line,
    Product.name_en,
    Product.name_hi,
    Product.points_per_tonne,
    Product.active,
).order_by(col(Product.display_index))


async def list_products(session: AsyncSession) -> list[ProductPublic]:
    return [
        ProductPublic(**row, display_name=LocalizedText(en=row["name_en"], hi=row["name_hi"]))
        for row in await fetch_rows(session, SELECT_PRODUCTS)
    ]
