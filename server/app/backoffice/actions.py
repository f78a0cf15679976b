"""Applies an operator's form: once, and in one transaction with its audit entry."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from hashlib import sha256
from typing import Any, Generic
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.forms import FormT, InvalidFormError, parse_form
from app.backoffice.models import AuditEntry, OperatorAction
from app.core.errors import ApiError, ErrorCode
from app.redemptions.settlement import RedemptionStageError

# The services answer NOT_FOUND for an account that its owner has deleted.
STALE_RECORD_CODES = (ErrorCode.ORDER_CHANGED, ErrorCode.NOT_FOUND)


class RecordChangedError(Exception):
    """The record is no longer in the state that the operator's page showed."""


@dataclass(frozen=True)
class ActionHandler(Generic[FormT]):
    form_class: type[FormT]
    # Receives the record's ID, and returns the audit entry's `detail`.
    apply_form: Callable[[AsyncSession, UUID, FormT], Awaitable[str | None]]


ActionHandlers = Mapping[str, ActionHandler[Any]]


async def apply_action(
    session: AsyncSession,
    operator_id: UUID,
    handlers: ActionHandlers,
    record_id: UUID,
    values: dict[str, str],
) -> None:
    """Run the handler that `values["action"]` names. Repeating a submission changes nothing."""
    action = values.get("action", "")
    if action not in handlers:
        raise InvalidFormError({"action": "Choose one of these."})
    form = parse_form(handlers[action].form_class, values)

    submission = f"{action}:{record_id}:{form.model_dump_json()}"
    new_entry = AuditEntry(
        operator_id=operator_id,
        action=OperatorAction(action),
        record_id=record_id,
        reason=form.reason,
        idempotency_key=sha256(submission.encode()).hexdigest(),
    )
    # A concurrent duplicate waits here, on the unique index, until the first one has ended.
    entry = await session.scalar(
        insert(AuditEntry)
        .values(new_entry.model_dump(exclude={"id"}))
        .on_conflict_do_nothing()
        .returning(AuditEntry)
    )
    if entry is None:
        return
    try:
        entry.detail = await handlers[action].apply_form(session, record_id, form)
    except RedemptionStageError as error:
        raise RecordChangedError from error
    except ApiError as error:
        if error.response.code in STALE_RECORD_CODES:
            raise RecordChangedError from error
        raise
