from fastapi import APIRouter, status

from app.auth import service, sessions
from app.auth.dependencies import CurrentCaller
from app.auth.schemas import CodeRequest, CodeRequestResult, CodeVerification, SignInResult
from app.core.dependencies import ClientAddress, SessionDep, SettingsDep
from app.gateways import GatewaysDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def send_code(
    session: SessionDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
    client_address: ClientAddress,
    body: CodeRequest,
) -> CodeRequestResult:
    await service.send_code(session, settings, gateways.mail, body, client_address)
    return CodeRequestResult(resend_after_seconds=service.RESEND_INTERVAL.seconds)


@router.post("/verify")
async def verify_code(
    session: SessionDep, settings: SettingsDep, body: CodeVerification
) -> SignInResult:
    return await service.verify_code(session, settings, body)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_session(session: SessionDep, caller: CurrentCaller) -> None:
    await sessions.revoke_session(session, caller)
