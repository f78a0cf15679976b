from decimal import Decimal
from typing import Annotated

from pydantic import AliasGenerator, BaseModel, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel

DecimalNumber = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]


class RequestModel(BaseModel):
    """Read from camelCase JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class ResponseModel(BaseModel):
    """Built from snake_case rows and written as camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel), serialize_by_alias=True
    )


class GeoPoint(RequestModel):
    lat: float = Field(ge=-90, le=90, strict=True)
    lng: float = Field(ge=-180, le=180, strict=True)
