from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from app.core.settings import ProductionSettings
from app.gateways.http import JsonEndpoint
from app.gateways.mail import MailGateway, SmtpMailGateway
from app.gateways.media import MediaStore, S3MediaStore
from app.gateways.payout import HttpPayoutGateway, PayoutGateway
from app.gateways.push import HttpPushGateway, PushGateway


@dataclass(frozen=True)
class Gateways:
    mail: MailGateway
    media: MediaStore
    payout: PayoutGateway | None
    push: PushGateway | None


def create_gateways(settings: ProductionSettings) -> Gateways:
    payout = push = None
    if settings.payout_url and settings.payout_api_key:
        payout = HttpPayoutGateway(JsonEndpoint(str(settings.payout_url), settings.payout_api_key))
    if settings.push_relay_url and settings.push_relay_api_key:
        push = HttpPushGateway(
            JsonEndpoint(str(settings.push_relay_url), settings.push_relay_api_key)
        )
    return Gateways(SmtpMailGateway(settings), S3MediaStore(settings), payout, push)


async def get_gateways(request: Request) -> Gateways:
    gateways: Gateways = request.app.state.gateways
    return gateways


GatewaysDep = Annotated[Gateways, Depends(get_gateways)]
