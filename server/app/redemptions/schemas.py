from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, ValidatorFunctionWrapHandler, field_validator

from app.core.inputs import AccountNumber, Ifsc, Name, Phone
from app.core.pagination import Page
from app.core.schemas import DecimalNumber, RequestModel, ResponseModel
from app.redemptions.models import RedemptionKind, RedemptionStatus
from app.redemptions.rules import MIN_POINTS


class RechargeDetails(RequestModel):
    mobile_operator: Name
    phone: Phone


class VoucherDetails(RequestModel):
    brand: Name


class BankTransferDetails(RequestModel):
    account_holder: Name
    account_number: AccountNumber = Field(repr=False)
    ifsc: Ifsc


DETAILS_SCHEMAS: dict[RedemptionKind, type[RequestModel]] = {
    RedemptionKind.RECHARGE: RechargeDetails,
    RedemptionKind.VOUCHER: VoucherDetails,
    RedemptionKind.BANK_TRANSFER: BankTransferDetails,
}


class RedemptionCreate(RequestModel):
    kind: RedemptionKind
    points: int = Field(ge=MIN_POINTS)
    details: RechargeDetails | VoucherDetails | BankTransferDetails

    @field_validator("details", mode="wrap")
    @classmethod
    def validate_details(
        cls, value: object, _validate_union: ValidatorFunctionWrapHandler, info: ValidationInfo
    ) -> object:
        """Use the schema of `kind` alone; the union would report the errors of all three."""
        kind = info.data.get("kind")
        return DETAILS_SCHEMAS[kind].model_validate(value) if kind else value


class RedemptionPublic(ResponseModel):
    id: UUID
    kind: RedemptionKind
    points: int
    rupees: DecimalNumber
    details: dict[str, str]
    status: RedemptionStatus
    requires_review: bool
    provider_ref: str | None
    voucher_code: str | None
    failure_reason: str | None
    created_at: datetime
    updated_at: datetime

    @field_validator("details")
    @classmethod
    def mask_account_number(cls, details: dict[str, str]) -> dict[str, str]:
        if "accountNumber" not in details:
            return details
        return {**details, "accountNumber": f"•••• {details['accountNumber'][-4:]}"}


class RedemptionPage(Page[RedemptionPublic]):
    pass


class RedemptionAllowance(ResponseModel):
    remaining_today: int
