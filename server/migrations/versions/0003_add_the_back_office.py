"""Add operator accounts, their audit log and the indexes of their queues"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

QUEUE_INDEXES = (
    (
        "ix_orders_operator_queue",
        "orders",
        ["status", "dispatched_at", "order_number"],
        "status IN ('dispatched', 'flagged')",
    ),
    ("ix_redemptions_held", "redemptions", ["sequence_number"], "requires_review"),
    ("ix_redemptions_processing", "redemptions", ["sequence_number"], "status = 'processing'"),
)


def upgrade() -> None:
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("username", sa.String(), nullable=False, unique=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "operator_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("operator_id", sa.Uuid(), sa.ForeignKey("operators.id"), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "operator_sign_in_attempts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("username_digest", sa.String(), nullable=False),
        sa.Column("client_address", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("operator_id", sa.Uuid(), sa.ForeignKey("operators.id"), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("detail", sa.String()),
        sa.Column("idempotency_key", sa.String(), nullable=False, unique=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_audit_entries_record_id_id", "audit_entries", ["record_id", "id"])
    for name, table_name, column_names, predicate in QUEUE_INDEXES:
        op.create_index(name, table_name, column_names, postgresql_where=sa.text(predicate))


def downgrade() -> None:
    for name, *_ in QUEUE_INDEXES:
        op.drop_index(name)
    op.drop_table("audit_entries")
    op.drop_table("operator_sign_in_attempts")
    op.drop_table("operator_sessions")
    op.drop_table("operators")
