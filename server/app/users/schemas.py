from datetime import datetime
from uuid import UUID

from app.core.inputs import Name, OptionalName, PinCode
from app.core.pagination import Page, PageQuery
from app.core.schemas import GeoPoint, RequestModel, ResponseModel
from app.users.models import Language, Role


class UserCreate(RequestModel):
    role: Role
    name: Name
    business_name: OptionalName = None
    city: Name
    pin_code: PinCode
    language: Language


class UserUpdate(RequestModel):
    """An omitted or null field is unchanged, except that null clears businessName."""

    name: Name | None = None
    business_name: OptionalName = None
    city: Name | None = None
    pin_code: PinCode | None = None
    language: Language | None = None


class UserProfile(ResponseModel):
    id: UUID
    phone: str
    role: Role
    name: str
    business_name: str | None
    city: str
    pin_code: str
    language: Language
    is_verified: bool
    created_at: datetime


class PinCodeQuery(RequestModel):
    pin_code: PinCode | None = None


class PinCodeArea(ResponseModel):
    center: GeoPoint | None


class DealerQuery(PageQuery):
    pin_code: PinCode | None = None


class DealerPublic(ResponseModel):
    id: UUID
    business_name: str
    city: str
    pin_code: str
    is_verified: bool


class DealerPage(Page[DealerPublic]):
    pass
