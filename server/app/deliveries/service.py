from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.errors import FieldErrorCode, InvalidFieldError
from app.core.schemas import GeoPoint
from app.deliveries.models import ProofOfDelivery, UnattachedPhoto
from app.deliveries.photos import sanitize_photo
from app.deliveries.schemas import PodCreate
from app.deliveries.verification import verify_location
from app.gateways.media import MediaStore, MediaStoreUnavailableError
from app.orders.models import Actor, FlagReason, Order, OrderAction
from app.orders.service import (
    apply_transition,
    lock_order,
    require_allowed_action,
    require_own_order,
)
from app.users.schemas import UserProfile

# The app translates this exact text.
LOCATION_UNAVAILABLE_NOTE = "location unavailable"
# Bounds an order's storage, with a margin for uploads that are retried after a lost response.
MAX_UNATTACHED_PHOTO_COUNT = 60


async def check_upload_limit(session: AsyncSession, order_id: UUID, new_count: int) -> None:
    result = await session.exec(select(func.count()).where(UnattachedPhoto.order_id == order_id))
    if result.one() + new_count > MAX_UNATTACHED_PHOTO_COUNT:
        raise InvalidFieldError(
            "photos",
            FieldErrorCode.TOO_MANY,
            f"an order accepts at most {MAX_UNATTACHED_PHOTO_COUNT} uploads",
            MAX_UNATTACHED_PHOTO_COUNT,
        )


async def save_photo(
    session: AsyncSession, media: MediaStore, photo: UnattachedPhoto, content: bytes
) -> None:
    # The row is committed first, so that a crash leaves no object unknown to the cleanup job.
    session.add(photo)
    await session.commit()
    try:
        await media.save_object(photo.key, content)
    except MediaStoreUnavailableError:
        # Retries during an outage must not count toward MAX_UNATTACHED_PHOTO_COUNT.
        await session.delete(photo)
        await session.commit()
        raise


async def store_photos(
    session: AsyncSession,
    media: MediaStore,
    dealer: UserProfile,
    order_id: UUID,
    files: Sequence[BinaryIO],
) -> list[str]:
    order = require_own_order(await session.get(Order, order_id), dealer)
    require_allowed_action(order, Actor.DEALER, OrderAction.SUBMIT_POD)
    await check_upload_limit(session, order_id, len(files))
    # Release the connection, so that a slow media store cannot exhaust the pool.
    await session.commit()

    photos = {
        f"{uuid4()}.jpg": await sanitize_photo(file, f"photos.{index}")
        for index, file in enumerate(files)
    }
    for key, content in photos.items():
        await save_photo(session, media, UnattachedPhoto(key=key, order_id=order_id), content)
    return list(photos)


async def attach_photos(session: AsyncSession, order_id: UUID, photo_keys: list[str]) -> None:
    result = await session.exec(
        delete(UnattachedPhoto).where(
            col(UnattachedPhoto.order_id) == order_id, col(UnattachedPhoto.key).in_(photo_keys)
        )
    )
    if result.rowcount != len(photo_keys):
        raise InvalidFieldError(
            "photoKeys",
            FieldErrorCode.PHOTO_NOT_FOUND,
            "must be distinct keys of photos uploaded for this order",
        )


async def submit_pod(
    session: AsyncSession, dealer: UserProfile, order_id: UUID, request: PodCreate
) -> None:
    """Verify and store a POD. Submitting the same photos again changes nothing."""
    order = require_own_order(await lock_order(session, order_id), dealer)
    stored_pod = await session.get(ProofOfDelivery, order_id)
    if stored_pod is not None and set(stored_pod.photo_keys) == set(request.photo_keys):
        return
    require_allowed_action(order, Actor.DEALER, OrderAction.SUBMIT_POD)

    pin = request.captured_pin
    verdict = verify_location(
        GeoPoint.model_validate({"lat": order.site_lat, "lng": order.site_lng}),
        pin,
        request.accuracy_m,
        is_mock_location=request.is_mock_location,
    )
    if FlagReason.DISTANCE_EXCEEDED in verdict.flag_reasons and request.note is None:
        raise InvalidFieldError(
            "note", FieldErrorCode.REQUIRED, "is required when capturedPin is too far from sitePin"
        )

    await attach_photos(session, order_id, request.photo_keys)
    session.add(
        ProofOfDelivery(
            order_id=order_id,
            photo_keys=request.photo_keys,
            captured_lat=pin.lat if pin else None,
            captured_lng=pin.lng if pin else None,
            accuracy_m=request.accuracy_m if pin else None,
            distance_m=verdict.distance_m,
            is_mock_location=request.is_mock_location,
            note=request.note or (None if pin else LOCATION_UNAVAILABLE_NOTE),
            captured_at=request.captured_at,
        )
    )
    await apply_transition(
        session, order, Actor.DEALER, OrderAction.SUBMIT_POD, flag_reasons=verdict.flag_reasons
    )
