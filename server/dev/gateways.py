"""Stand-ins for the mail server, media store, payout provider and push relay."""

import logging
from dataclasses import dataclass, field
from email.message import EmailMessage
from pathlib import Path
from uuid import UUID

from app.gateways import Gateways
from app.gateways.payout import PayoutOutcome, PayoutRequest, PayoutResult
from app.gateways.push import PushMessage
from app.redemptions.models import RedemptionKind

logger = logging.getLogger(__name__)


class LogMailGateway:
    def __init__(self) -> None:
        self.latest_messages: dict[str, EmailMessage] = {}

    async def send_message(self, message: EmailMessage) -> None:
        phone = message["To"].partition("@")[0]
        self.latest_messages[phone] = message
        logger.info("Sign-in code for %s: %s", phone, self.get_latest_code(phone))

    def get_latest_code(self, phone: str) -> str | None:
        message = self.latest_messages.get(phone)
        return message.get_content().split()[0] if message else None


@dataclass
class DirectoryMediaStore:
    directory: Path

    async def save_object(self, key: str, content: bytes) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        (self.directory / key).write_bytes(content)

    async def load_object(self, key: str) -> bytes | None:
        path = self.directory / key
        return path.read_bytes() if path.is_file() else None

    async def delete_object(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)


@dataclass
class FakePayoutGateway:
    """Answers with `outcome`, and like a real provider repeats a final answer to a retry."""

    outcome: PayoutOutcome = PayoutOutcome.PAID
    final_results: dict[UUID, PayoutResult] = field(default_factory=dict)

    async def request_payout(self, request: PayoutRequest) -> PayoutResult:
        result = PayoutResult(outcome=self.outcome)
        reference = request.redemption_id.hex.upper()
        match self.outcome:
            case PayoutOutcome.UNKNOWN:
                return result
            case PayoutOutcome.FAILED:
                result.failure_reason = "The provider refused the payment."
            case PayoutOutcome.PAID:
                result.provider_ref = f"PAY{reference[:10]}"
                if request.kind == RedemptionKind.VOUCHER:
                    result.voucher_code = f"GIFT-{reference[-8:-4]}-{reference[-4:]}"
        return self.final_results.setdefault(request.redemption_id, result)


class LogPushGateway:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    async def send_message(self, message: PushMessage) -> None:
        self.messages.append(message)
        logger.info("Push: %s", message.title)


@dataclass(frozen=True)
class StandInGateways(Gateways):
    mail: LogMailGateway
    media: DirectoryMediaStore
    payout: FakePayoutGateway
    push: LogPushGateway


def create_stand_in_gateways(media_directory: Path) -> StandInGateways:
    return StandInGateways(
        mail=LogMailGateway(),
        media=DirectoryMediaStore(media_directory),
        payout=FakePayoutGateway(),
        push=LogPushGateway(),
    )
