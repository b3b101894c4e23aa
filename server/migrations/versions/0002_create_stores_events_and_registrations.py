"""Create games, stores, events and registrations."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def create_search_text_column(source_column_name: str) -> sa.Column[str]:
    expression = (
        f"lower(regexp_replace(normalize({source_column_name}, NFKD), "
        r"'[\u0300-\u036f\u0027\u2019]', '', 'g'))"
    )
    return sa.Column(
        "search_text", sa.Text(), sa.Computed(expression, persisted=True), nullable=False
    )


def upgrade() -> None:
    op.create_table(
        "games",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("is_featured", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        create_search_text_column("name"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_games")),
    )
    op.create_index("uq_games_lower_name", "games", [sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "player_tokens",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_player_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_player_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_player_tokens_token")),
    )
    op.create_table(
        "staff_tenures",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_staff_tenures_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_staff_tenures")),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("hours", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        create_search_text_column("name"),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_stores_position")
        ),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_stores_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_index(op.f("ix_stores_owner_user_id"), "stores", ["owner_user_id"])
    op.create_index(
        "ix_stores_position",
        "stores",
        [sa.literal_column("point(lng, lat)")],
        postgresql_using="gist",
    )
    op.create_index(
        op.f("ix_stores_status_created_at_id"),
        "stores",
        ["status", "created_at", "id"],
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Text(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("format", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("registered_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("waitlist_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("details_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("results_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finalized_at", sa.DateTime(timezone=True), nullable=True),
        create_search_text_column("title"),
        sa.CheckConstraint("capacity BETWEEN 2 AND 512", name=op.f("ck_events_capacity")),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_events_ends_at")),
        sa.CheckConstraint("fee_cents BETWEEN 0 AND 50000", name=op.f("ck_events_fee_cents")),
        sa.CheckConstraint(
            "registered_count BETWEEN 0 AND capacity", name=op.f("ck_events_registered_count")
        ),
        sa.CheckConstraint("waitlist_count >= 0", name=op.f("ck_events_waitlist_count")),
        sa.ForeignKeyConstraint(["game_id"], ["games.id"], name=op.f("fk_events_game_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_events_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(
        "ix_events_active",
        "events",
        ["store_id", "starts_at", "id"],
        postgresql_include=["ends_at", "game_id"],
        postgresql_where=sa.text("state IN ('published', 'in_progress')"),
    )
    op.create_index(
        op.f("ix_events_series_id"),
        "events",
        ["series_id"],
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_events_store_id_state_starts_at_id"),
        "events",
        ["store_id", "state", "starts_at", "id"],
    )
    op.create_table(
        "staff_invitations",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_staff_invitations_store_id")
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_staff_invitations")),
    )
    op.create_index(op.f("ix_staff_invitations_store_id"), "staff_invitations", ["store_id"])
    op.create_table(
        "store_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_store_follows_store_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_store_follows_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "store_id", name=op.f("pk_store_follows")),
    )
    op.create_index(op.f("ix_store_follows_store_id"), "store_follows", ["store_id"])
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("check_in_token", sa.Text(), nullable=False),
        sa.Column("is_walk_in", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("fee_paid", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_request_id", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(user_id IS NULL) <> (guest_name IS NULL)", name=op.f("ck_registrations_user_or_guest")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_registrations_event_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_registrations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
        sa.UniqueConstraint(
            "event_id", "check_in_token", name=op.f("uq_registrations_event_id_check_in_token")
        ),
    )
    op.create_index(op.f("ix_registrations_user_id"), "registrations", ["user_id"])
    op.create_index(
        "ix_registrations_waitlist",
        "registrations",
        ["event_id", "sequence_number"],
        postgresql_where=sa.text("status = 'waitlisted'"),
    )
    op.create_index(
        "uq_registrations_active",
        "registrations",
        ["event_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_foreign_key(
        op.f("fk_users_store_id"), "users", "stores", ["store_id"], ["id"], use_alter=True
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_users_store_id"), "users", type_="foreignkey")
    op.drop_table("registrations")
    op.drop_table("store_follows")
    op.drop_table("staff_invitations")
    op.drop_table("events")
    op.drop_table("stores")
    op.drop_table("staff_tenures")
    op.drop_table("player_tokens")
    op.drop_table("games")
