"""Create rounds."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "round_settings",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "pairing_system",
            sa.Enum("swiss", "pods", name="pairingsystem", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "scoring_preset",
            sa.Enum(
                "best_of_three",
                "single_game",
                "victory_points",
                name="scoringpreset",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("round_count", sa.Integer(), nullable=False),
        sa.Column("round_duration_minutes", sa.Integer(), nullable=False),
        sa.Column("top_cut_size", sa.Integer(), nullable=False),
        sa.Column("seed", sa.Integer(), nullable=False),
        sa.Column("display_token", sa.Text(), nullable=False),
        sa.Column("has_filled_results", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_round_settings_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_round_settings")),
        sa.UniqueConstraint("display_token", name=op.f("uq_round_settings_display_token")),
    )
    op.create_table(
        "dropped_players",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["round_settings.event_id"],
            name=op.f("fk_dropped_players_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_dropped_players_registration_id"),
        ),
        sa.PrimaryKeyConstraint("event_id", "registration_id", name=op.f("pk_dropped_players")),
    )
    op.create_table(
        "rounds",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum("regular", "top_cut", name="roundstage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paused_remaining_seconds", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["round_settings.event_id"], name=op.f("fk_rounds_event_id")
        ),
        sa.PrimaryKeyConstraint("event_id", "round_number", name=op.f("pk_rounds")),
    )
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("round_number", sa.Integer(), nullable=False),
        sa.Column("table_number", sa.Integer(), nullable=False),
        sa.Column("registration_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "reported",
                "disputed",
                "confirmed",
                name="matchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("scores", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("drawn_game_count", sa.Integer(), nullable=False),
        sa.Column("reports", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id", "round_number"],
            ["rounds.event_id", "rounds.round_number"],
            name=op.f("fk_matches_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint(
            "event_id",
            "round_number",
            "table_number",
            name=op.f("uq_matches_event_id_round_number_table_number"),
        ),
    )


def downgrade() -> None:
    op.drop_table("matches")
    op.drop_table("rounds")
    op.drop_table("dropped_players")
    op.drop_table("round_settings")
