from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.sessions import Caller, authenticate_token
from app.core.dependencies import SessionDep
from app.core.errors import ApiError, ErrorCode
from app.users.models import Role
from app.users.schemas import UserProfile

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_caller(request: Request, session: SessionDep, credentials: Credentials) -> Caller:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token")
    return await authenticate_token(session, request.app.state.settings, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_current_user(caller: CurrentCaller) -> UserProfile:
    return caller.require_profile()


CurrentUser = Annotated[UserProfile, Depends(get_current_user)]


async def get_current_requester(user: CurrentUser) -> UserProfile:
    if user.role is Role.DEALER:
        raise ApiError(ErrorCode.FORBIDDEN, "The role must be mistri or architect")
    return user


async def get_current_dealer(user: CurrentUser) -> UserProfile:
    if user.role is not Role.DEALER:
        raise ApiError(ErrorCode.FORBIDDEN, "The role must be dealer")
    return user


CurrentRequester = Annotated[UserProfile, Depends(get_current_requester)]
CurrentDealer = Annotated[UserProfile, Depends(get_current_dealer)]
