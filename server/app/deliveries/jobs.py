from functools import partial

from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from app.deliveries.models import UnattachedPhoto
from app.gateways.media import MediaStore
from app.job_processing import JobContext, process_due_rows
from app.orders.models import CLOSED_STATUSES, Order


async def delete_photo(media: MediaStore, session: AsyncSession, photo: UnattachedPhoto) -> None:
    await media.delete_object(photo.key)
    await session.delete(photo)


async def delete_unattached_photos(context: JobContext) -> None:
    await process_due_rows(
        context,
        UnattachedPhoto,
        exists().where(
            col(Order.id) == UnattachedPhoto.order_id, col(Order.status).in_(CLOSED_STATUSES)
        ),
        order_by=UnattachedPhoto.key,
        process_row=partial(delete_photo, context.gateways.media),
    )
