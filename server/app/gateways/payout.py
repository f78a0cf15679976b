import logging
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from pydantic import Field, ValidationError

from app.core.inputs import OptionalNote
from app.core.schemas import RequestModel, ResponseModel
from app.gateways.http import EndpointUnreachableError, JsonEndpoint

logger = logging.getLogger(__name__)


class PayoutOutcome(StrEnum):
    PAID = auto()
    FAILED = auto()
    UNKNOWN = auto()


class PayoutRequest(ResponseModel):
    redemption_id: UUID
    kind: str
    amount_paise: int
    details: dict[str, str] = Field(repr=False)


class PayoutResult(RequestModel):
    outcome: PayoutOutcome
    provider_ref: OptionalNote = None
    voucher_code: OptionalNote = Field(default=None, repr=False)
    failure_reason: OptionalNote = None


class PayoutGateway(Protocol):
    async def request_payout(self, request: PayoutRequest) -> PayoutResult:
        """Pay at most once for each `redemption_id`, however often it is requested."""


class HttpPayoutGateway:
    """POSTs a PayoutRequest with the redemption's ID as its Idempotency-Key.

    Only a PayoutResult body with a 2xx or 4xx status is an answer. Anything else is `unknown`,
    because the provider may have paid.
    """

    def __init__(self, endpoint: JsonEndpoint) -> None:
        self._endpoint = endpoint

    async def request_payout(self, request: PayoutRequest) -> PayoutResult:
        try:
            response = await self._endpoint.post_json(request, str(request.redemption_id))
            if response.is_success or response.is_client_error:
                return PayoutResult.model_validate_json(response.content)
            cause = f"status {response.status_code}"
        except EndpointUnreachableError as error:
            cause = str(error)
        except ValidationError:
            cause = f"status {response.status_code} with an unreadable body"
        logger.warning("Payout outcome of redemption %s unknown: %s", request.redemption_id, cause)
        return PayoutResult(outcome=PayoutOutcome.UNKNOWN)
