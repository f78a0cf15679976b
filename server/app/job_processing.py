"""What every job shares: its context, and the loop that claims its due rows."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any, TypeVar

from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.database import SessionFactory
from app.gateways import Gateways

logger = logging.getLogger(__name__)

MAX_ROWS_PER_RUN = 500
# For jobs that call a provider, and release their connection while they wait for it.
PROVIDER_CONCURRENCY = 8

ModelT = TypeVar("ModelT", bound=SQLModel)


@dataclass(frozen=True)
class JobContext:
    session_factory: SessionFactory
    gateways: Gateways


async def process_due_rows(
    context: JobContext,
    model: type[ModelT],
    *conditions: Any,
    order_by: Any,
    process_row: Callable[[AsyncSession, ModelT], Awaitable[None]],
    concurrency: int = 1,
) -> None:
    """Call `process_row` on each row that meets `conditions`, in a transaction of its own.

    Each row is locked and checked again first, so two workers never process the same one.
    A row that fails is logged and left for the next run, and does not block the others.
    """
    [primary_key] = class_mapper(model).primary_key
    async with context.session_factory() as session:
        due_keys = select(primary_key).where(*conditions).order_by(order_by).limit(MAX_ROWS_PER_RUN)
        keys = (await session.exec(due_keys)).all()

    claim = select(model).where(*conditions).with_for_update(skip_locked=True, key_share=True)
    semaphore = asyncio.Semaphore(concurrency)

    async def claim_and_process_row(key: object) -> None:
        try:
            async with semaphore, context.session_factory() as session:
                row = (await session.exec(claim.where(primary_key == key))).first()
                if row is not None:
                    await process_row(session, row)
                    await session.commit()
        except Exception:
            logger.exception("Processing %s %s failed", model.__name__, key)

    await asyncio.gather(*map(claim_and_process_row, keys))
