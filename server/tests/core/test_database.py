import traceback

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import update

from app.users.models import User


async def test_constraint_error_holds_no_row_values(mistri, session_factory):
    statement = update(User).values(city=None, name="Bound Parameter")

    async with session_factory() as session:
        with pytest.raises(IntegrityError, match="not-null constraint") as error_info:
            await session.exec(statement)

    logged_text = "".join(traceback.format_exception(error_info.value))
    assert "9000000001" not in logged_text
    assert "Bound Parameter" not in logged_text
