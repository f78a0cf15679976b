from fastapi import APIRouter, Depends

from app.auth.dependencies import get_current_user
from app.catalog import service
from app.catalog.schemas import ProductPublic
from app.core.dependencies import SessionDep

router = APIRouter(tags=["catalog"])


@router.get("/products", dependencies=[Depends(get_current_user)])
async def list_products(session: SessionDep) -> list[ProductPublic]:
    """Every product in display order, including inactive ones, which old orders still name."""
    return await service.list_products(session)
