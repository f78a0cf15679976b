from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from app.backoffice.actions import ActionHandlers, RecordChangedError, apply_action
from app.backoffice.forms import FormState, InvalidFormError
from app.backoffice.queues import count_queues
from app.backoffice.rendering import redirect_to, render_template
from app.backoffice.security import CurrentOperator, read_form_values
from app.backoffice.sessions import SignedInOperator
from app.core.dependencies import SessionDep
from app.gateways import GatewaysDep


@dataclass
class PageContext:
    """One request of a signed-in operator."""

    request: Request
    session: AsyncSession
    operator: SignedInOperator
    has_provider: bool
    form: FormState = field(default_factory=FormState)

    async def render_page(self, template_name: str, **variables: Any) -> Response:
        return render_template(
            self.request,
            template_name,
            self.form.status_code,
            operator=self.operator,
            form=self.form,
            saved_action=self.request.session.pop("saved_action", None),
            queue_counts=await count_queues(self.session, has_provider=self.has_provider),
            **variables,
        )

    async def save_form(self, handlers: ActionHandlers, record_id: UUID) -> bool:
        """Apply the posted form. If it is refused, return False and keep it for render_page."""
        values = await read_form_values(self.request)
        try:
            await apply_action(self.session, self.operator.id, handlers, record_id, values)
        except InvalidFormError as error:
            self.form = FormState(values, error.messages_by_field, HTTPStatus.UNPROCESSABLE_ENTITY)
        except RecordChangedError:
            self.form = FormState(values, status_code=HTTPStatus.CONFLICT)
        else:
            # Committed here, so that a failed commit leaves no confirmation in the cookie.
            await self.session.commit()
            self.request.session["saved_action"] = values["action"]
            return True
        await self.session.rollback()
        return False

    def reload_page(self) -> Response:
        return redirect_to(self.request.url.path)


async def get_page_context(
    request: Request, session: SessionDep, operator: CurrentOperator, gateways: GatewaysDep
) -> PageContext:
    return PageContext(request, session, operator, has_provider=gateways.payout is not None)


PageContextDep = Annotated[PageContext, Depends(get_page_context)]
