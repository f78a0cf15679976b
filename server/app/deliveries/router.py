from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response, UploadFile

from app.auth.dependencies import CurrentDealer
from app.core.dependencies import MediaUrlSignerDep, SessionDep
from app.core.errors import ApiError, ErrorCode
from app.core.signing import MEDIA_URL_LIFETIME
from app.deliveries import service
from app.deliveries.photos import MAX_PHOTO_BYTES, MAX_PHOTO_COUNT
from app.deliveries.schemas import PhotoUploadResult, PodCreate
from app.gateways import GatewaysDep
from app.orders.details import get_order_detail
from app.orders.schemas import OrderDetail

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = MAX_PHOTO_COUNT * MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(tags=["deliveries"])


@router.post("/pods/{order_id}/photos", max_body_size=MAX_UPLOAD_BYTES)
async def upload_photos(
    session: SessionDep,
    gateways: GatewaysDep,
    dealer: CurrentDealer,
    order_id: UUID,
    photos: Annotated[list[UploadFile], File(min_length=1, max_length=MAX_PHOTO_COUNT)],
) -> PhotoUploadResult:
    files = [photo.file for photo in photos]
    photo_keys = await service.store_photos(session, gateways.media, dealer, order_id, files)
    return PhotoUploadResult(photo_keys=photo_keys)


@router.post("/pods/{order_id}")
async def submit_pod(
    session: SessionDep,
    dealer: CurrentDealer,
    signer: MediaUrlSignerDep,
    order_id: UUID,
    body: PodCreate,
) -> OrderDetail:
    await service.submit_pod(session, dealer, order_id, body)
    return await get_order_detail(session, dealer, order_id, signer)


@router.get(
    "/media/{key}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo(
    gateways: GatewaysDep, signer: MediaUrlSignerDep, key: str, expires: int, signature: str
) -> Response:
    """Needs no token: the signed query of an order's `photoUrls` grants access."""
    if not signer.is_valid(key, expires, signature):
        raise ApiError(ErrorCode.FORBIDDEN, "The signature is invalid or expired")
    content = await gateways.media.load_object(key)
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The photo does not exist")
    cache_control = f"private, max-age={MEDIA_URL_LIFETIME.seconds}"
    return Response(content, media_type="image/jpeg", headers={"Cache-Control": cache_control})
