from datetime import MAXYEAR, MINYEAR, UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from app.core.errors import FieldErrorCode, InvalidValueError
from app.core.inputs import OptionalNote
from app.core.schemas import GeoPoint, RequestModel, ResponseModel
from app.deliveries.photos import MAX_PHOTO_COUNT


def convert_to_utc(value: datetime) -> datetime:
    # In the first and last year, a change of time zone can leave the range of datetime.
    if value.year in (MINYEAR, MAXYEAR):
        raise InvalidValueError(FieldErrorCode.INVALID, f"year {value.year} is out of range")
    return value.astimezone(UTC)


PhotoKey = Annotated[str, StringConstraints(max_length=100, pattern=r"^[0-9A-Za-z._-]+$")]


class PhotoUploadResult(ResponseModel):
    photo_keys: list[str]


class PodCreate(RequestModel):
    photo_keys: list[PhotoKey] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)
    captured_pin: GeoPoint | None = None
    accuracy_m: float | None = Field(default=None, ge=0, strict=True)
    is_mock_location: bool = False
    note: OptionalNote = None
    captured_at: Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
