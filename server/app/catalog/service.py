from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.catalog.models import Product
from app.catalog.schemas import LocalizedText, ProductPublic
from app.core.database import fetch_rows, select_columns
from app.core.errors import ApiError, ErrorCode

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


async def get_product(session: AsyncSession, product_id: UUID) -> Product:
    product = await session.get(Product, product_id)
    if product is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Product {product_id} does not exist")
    return product


async def lock_product(session: AsyncSession, product_id: UUID) -> Product:
    product = await get_product(session, product_id)
    # key_share leaves new order lines free to reference the row.
    await session.refresh(product, with_for_update={"key_share": True})
    return product
