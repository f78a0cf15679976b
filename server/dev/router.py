"""Routes that read and configure the stand-in gateways."""

from typing import Annotated

from fastapi import APIRouter, Depends

from app.core.errors import ApiError, ErrorCode
from app.core.inputs import Phone
from app.core.schemas import RequestModel
from app.gateways import get_gateways
from app.gateways.payout import PayoutOutcome
from dev.gateways import StandInGateways

StandInGatewaysDep = Annotated[StandInGateways, Depends(get_gateways)]

router = APIRouter(prefix="/dev")


class PayoutSwitch(RequestModel):
    outcome: PayoutOutcome


@router.get("/sign-in-codes/{phone}")
async def get_sign_in_code(gateways: StandInGatewaysDep, phone: Phone) -> dict[str, str]:
    code = gateways.mail.get_latest_code(phone)
    if code is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No code was sent to {phone}")
    return {"code": code}


@router.put("/payout-outcome")
async def set_payout_outcome(gateways: StandInGatewaysDep, body: PayoutSwitch) -> PayoutSwitch:
    gateways.payout.outcome = body.outcome
    return body
