"""Create the tables"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sqlmodel.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_phone"), "auth_sessions", ["phone"], unique=False)
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "line",
            sa.Enum(
                "rebar",
                "premium_bar",
                "wires",
                "round",
                "square",
                "angles",
                "channels",
                "girders",
                name="productline",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name_en", sqlmodel.AutoString(), nullable=False),
        sa.Column("name_hi", sqlmodel.AutoString(), nullable=False),
        sa.Column("points_per_tonne", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("display_index", sa.Integer(), nullable=False),
        sa.CheckConstraint("points_per_tonne >= 0", name=op.f("ck_products_rate_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
        sa.UniqueConstraint("line", name=op.f("uq_products_line")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_digest", sqlmodel.AutoString(), nullable=False),
        sa.Column("code_digest", sqlmodel.AutoString(), nullable=False),
        sa.Column("client_address", sqlmodel.AutoString(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_address_created_at"),
        "sign_in_codes",
        ["client_address", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_phone_digest"), "sign_in_codes", ["phone_digest"], unique=False
    )
    op.create_table(
        "sign_in_throttles",
        sa.Column("phone_digest", sqlmodel.AutoString(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("phone_digest", name=op.f("pk_sign_in_throttles")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sqlmodel.AutoString(), nullable=True),
        sa.Column("phone_digest", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("mistri", "dealer", "architect", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.AutoString(), nullable=True),
        sa.Column("business_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("city", sqlmodel.AutoString(), nullable=False),
        sa.Column("pin_code", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "hi", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.Column("is_unlisted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("erased_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        "ix_users_awaiting_erasure",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_index(
        op.f("ix_users_phone"),
        "users",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("phone IS NOT NULL"),
    )
    op.create_index(op.f("ix_users_phone_digest"), "users", ["phone_digest"], unique=False)
    op.create_index(op.f("ix_users_role_pin_code"), "users", ["role", "pin_code"], unique=False)
    op.create_table(
        "devices",
        sa.Column("push_token", sqlmodel.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("push_token", name=op.f("pk_devices")),
    )
    op.create_index(
        op.f("ix_devices_auth_session_id"), "devices", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "order_number", sa.BigInteger(), sa.Identity(always=False, start=1001), nullable=False
        ),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("dealer_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "declined",
                "dispatched",
                "delivered",
                "flagged",
                "completed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "flag_reasons",
            sa.ARRAY(
                sa.Enum(
                    "distance_exceeded",
                    "low_accuracy",
                    "location_unavailable",
                    "mock_location",
                    "disputed",
                    "pod_missing",
                    name="flagreason",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("address", sqlmodel.AutoString(), nullable=True),
        sa.Column("site_lat", sa.Float(), nullable=True),
        sa.Column("site_lng", sa.Float(), nullable=True),
        sa.Column("pin_code", sqlmodel.AutoString(), nullable=False),
        sa.Column("preferred_date", sa.Date(), nullable=False),
        sa.Column("project_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("project_key", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "search_text",
            sa.String(),
            sa.Computed("lower(address || chr(10) || coalesce(project_name, ''))", persisted=True),
            nullable=True,
        ),
        sa.Column("note", sqlmodel.AutoString(), nullable=True),
        sa.Column("decline_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("vehicle_number", sqlmodel.AutoString(), nullable=True),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("total_quantity_kg", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("dispatched_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("pod_received_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["dealer_id"], ["users.id"], name=op.f("fk_orders_dealer_id")),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_orders_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("order_number", name=op.f("uq_orders_order_number")),
        sa.UniqueConstraint(
            "requester_id", "idempotency_key", name=op.f("uq_orders_requester_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_orders_awaiting_completion",
        "orders",
        ["status", "updated_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('dispatched', 'delivered', 'flagged')"),
    )
    op.create_index(
        op.f("ix_orders_dealer_id_dispatched_at"),
        "orders",
        ["dealer_id", "dispatched_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_dealer_id_order_number"),
        "orders",
        ["dealer_id", "order_number"],
        unique=False,
        postgresql_include=["requester_id", "search_text"],
    )
    op.create_index(
        op.f("ix_orders_dealer_id_status_order_number"),
        "orders",
        ["dealer_id", "status", "order_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_requester_id_order_number"),
        "orders",
        ["requester_id", "order_number"],
        unique=False,
        postgresql_include=["dealer_id", "search_text"],
    )
    op.create_index(
        op.f("ix_orders_requester_id_project_key_order_number"),
        "orders",
        ["requester_id", "project_key", "order_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_requester_id_status_order_number"),
        "orders",
        ["requester_id", "status", "order_number"],
        unique=False,
    )
    for party_column in ("requester_id", "dealer_id"):
        op.create_index(
            f"ix_orders_{party_column}_active",
            "orders",
            [party_column, "order_number"],
            postgresql_include=["status"],
            postgresql_where=sa.text(
                "status IN ('requested', 'accepted', 'dispatched', 'delivered', 'flagged')"
            ),
        )
    op.create_table(
        "projects",
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("project_key", sqlmodel.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=True),
        sa.Column("last_order_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_projects_requester_id")
        ),
        sa.PrimaryKeyConstraint("requester_id", "project_key", name=op.f("pk_projects")),
    )
    op.create_index(
        op.f("ix_projects_requester_id_last_order_number"),
        "projects",
        ["requester_id", "last_order_number"],
        unique=False,
    )
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "sequence_number", sa.BigInteger(), sa.Identity(always=False, start=1), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "recharge",
                "voucher",
                "bank_transfer",
                name="redemptionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("rupees", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "processing",
                "paid",
                "failed",
                name="redemptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("requires_review", sa.Boolean(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("processing_since", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("provider_ref", sqlmodel.AutoString(), nullable=True),
        sa.Column("voucher_code", sqlmodel.AutoString(), nullable=True),
        sa.Column("failure_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_redemptions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_redemptions_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_redemptions_next_attempt_at"),
        "redemptions",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        "ix_redemptions_unsettled",
        "redemptions",
        ["sequence_number"],
        unique=False,
        postgresql_where=sa.text("status IN ('pending', 'processing')"),
    )
    op.create_index(
        op.f("ix_redemptions_user_id_sequence_number"),
        "redemptions",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "wallets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.Column("lifetime_points", sa.BigInteger(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("balance >= 0", name=op.f("ck_wallets_balance_not_negative")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "sequence_number", sa.BigInteger(), sa.Identity(always=False, start=1), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "order_requested",
                "order_accepted",
                "order_declined",
                "order_dispatched",
                "order_delivered",
                "order_flagged",
                "order_completed",
                "order_cancelled",
                "points_awarded",
                "points_adjusted",
                "tier_reached",
                "redemption_paid",
                "redemption_failed",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("redemption_id", sa.Uuid(), nullable=True),
        sa.Column("points", sa.BigInteger(), nullable=True),
        sa.Column(
            "tier",
            sa.Enum(
                "bronze", "silver", "gold", "platinum", name="tier", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("push_due_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_notifications_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["redemption_id"], ["redemptions.id"], name=op.f("fk_notifications_redemption_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_sequence_number"),
        "notifications",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "order_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "declined",
                "dispatched",
                "delivered",
                "flagged",
                "completed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "actor",
            sa.Enum(
                "requester",
                "dealer",
                "operator",
                "system",
                name="actor",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "action",
            sa.Enum(
                "accept",
                "decline",
                "dispatch",
                "cancel",
                "submit_pod",
                "confirm",
                "dispute",
                "complete",
                "flag_missing_pod",
                name="orderaction",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_events")),
    )
    op.create_index(op.f("ix_order_events_order_id"), "order_events", ["order_id"], unique=False)
    op.create_table(
        "order_lines",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("spec", sqlmodel.AutoString(), nullable=False),
        sa.Column("quantity_kg", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column(
            "product_line",
            sa.Enum(
                "rebar",
                "premium_bar",
                "wires",
                "round",
                "square",
                "angles",
                "channels",
                "girders",
                name="productline",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("points_per_tonne", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "line_index", name=op.f("pk_order_lines")),
    )
    op.create_table(
        "point_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "sequence_number", sa.BigInteger(), sa.Identity(always=False, start=1), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "earn",
                "redeem",
                "reversal",
                "adjust",
                name="transactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("redemption_id", sa.Uuid(), nullable=True),
        sa.Column(
            "tier",
            sa.Enum(
                "bronze", "silver", "gold", "platinum", name="tier", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("multiplier", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("reason", sqlmodel.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "(type = 'earn') = (order_id IS NOT NULL)",
            name=op.f("ck_point_transactions_only_earn_has_order"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_point_transactions_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["redemption_id"], ["redemptions.id"], name=op.f("fk_point_transactions_redemption_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_point_transactions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_transactions")),
        sa.UniqueConstraint(
            "order_id", "user_id", name=op.f("uq_point_transactions_order_id_user_id")
        ),
        sa.UniqueConstraint(
            "redemption_id", "type", name=op.f("uq_point_transactions_redemption_id_type")
        ),
    )
    op.create_index(
        op.f("ix_point_transactions_user_id_sequence_number"),
        "point_transactions",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "proofs_of_delivery",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("photo_keys", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("captured_lat", sa.Float(), nullable=True),
        sa.Column("captured_lng", sa.Float(), nullable=True),
        sa.Column("accuracy_m", sa.Float(), nullable=True),
        sa.Column("distance_m", sa.Float(), nullable=True),
        sa.Column("is_mock_location", sa.Boolean(), nullable=False),
        sa.Column("note", sqlmodel.AutoString(), nullable=True),
        sa.Column("captured_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_proofs_of_delivery_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_proofs_of_delivery")),
    )
    op.create_table(
        "unattached_photos",
        sa.Column("key", sqlmodel.AutoString(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_unattached_photos_order_id")
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_unattached_photos")),
    )
    op.create_index(
        op.f("ix_unattached_photos_order_id"), "unattached_photos", ["order_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_unattached_photos_order_id"), table_name="unattached_photos")
    op.drop_table("unattached_photos")
    op.drop_table("proofs_of_delivery")
    op.drop_index(
        op.f("ix_point_transactions_user_id_sequence_number"), table_name="point_transactions"
    )
    op.drop_table("point_transactions")
    op.drop_table("order_lines")
    op.drop_index(op.f("ix_order_events_order_id"), table_name="order_events")
    op.drop_table("order_events")
    op.drop_index(op.f("ix_notifications_user_id_sequence_number"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_table("wallets")
    op.drop_index(op.f("ix_redemptions_user_id_sequence_number"), table_name="redemptions")
    op.drop_index(
        "ix_redemptions_unsettled",
        table_name="redemptions",
        postgresql_where=sa.text("status IN ('pending', 'processing')"),
    )
    op.drop_index(
        op.f("ix_redemptions_next_attempt_at"),
        table_name="redemptions",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("redemptions")
    op.drop_index(op.f("ix_projects_requester_id_last_order_number"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_orders_requester_id_status_order_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_requester_id_project_key_order_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_requester_id_order_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_dealer_id_status_order_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_dealer_id_order_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_dealer_id_dispatched_at"), table_name="orders")
    op.drop_index(
        "ix_orders_awaiting_completion",
        table_name="orders",
        postgresql_where=sa.text("status IN ('dispatched', 'delivered', 'flagged')"),
    )
    op.drop_table("orders")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_auth_session_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_users_role_pin_code"), table_name="users")
    op.drop_index(op.f("ix_users_phone_digest"), table_name="users")
    op.drop_index(
        op.f("ix_users_phone"), table_name="users", postgresql_where=sa.text("phone IS NOT NULL")
    )
    op.drop_index(
        "ix_users_awaiting_erasure",
        table_name="users",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_table("users")
    op.drop_table("sign_in_throttles")
    op.drop_index(op.f("ix_sign_in_codes_phone_digest"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_client_address_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("products")
    op.drop_index(op.f("ix_auth_sessions_phone"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
