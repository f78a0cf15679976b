from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Header, Query, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.pagination import PageQuery
from app.core.settings import Settings
from app.core.signing import MediaUrlSigner


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        yield session
        await session.commit()


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_media_url_signer(request: Request) -> MediaUrlSigner:
    return MediaUrlSigner(request.app.state.settings, str(request.base_url))


async def get_client_address(request: Request) -> str:
    """Reduce an IPv6 address to its /64 network, within which one client can pick any address."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


# The "function" scope commits before the response is sent, so a failed commit is never a 200.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
SettingsDep = Annotated[Settings, Depends(get_settings)]
MediaUrlSignerDep = Annotated[MediaUrlSigner, Depends(get_media_url_signer)]
ClientAddress = Annotated[str, Depends(get_client_address)]
PageQueryDep = Annotated[PageQuery, Query()]
IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", max_length=100, pattern="^[!-~]+$")]
