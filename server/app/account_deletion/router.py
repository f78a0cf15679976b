from fastapi import APIRouter, status

from app.account_deletion import service
from app.auth.dependencies import CurrentUser
from app.core.dependencies import SessionDep

router = APIRouter(tags=["users"])


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(session: SessionDep, user: CurrentUser) -> None:
    """Forfeits the balance, cancels undispatched orders, and erases the name and phone."""
    await service.delete_account(session, user)
