from enum import StrEnum
from typing import Any

from sqlmodel import BigInteger, Column, Enum, Field, Identity, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class TableModel(SQLModel):
    """Base of every table, so that the naming convention is set before a table is declared."""


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum's values as VARCHAR, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def create_sequence_field(start: int = 1) -> Any:
    """A number that PostgreSQL assigns in insertion order; lists sort and page by it."""
    return Field(default=None, sa_column=Column(BigInteger, Identity(start=start), nullable=False))
