"""Create results and progression."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "seen_badges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("badge_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_seen_badges_user_id")),
        sa.PrimaryKeyConstraint("user_id", "badge_id", name=op.f("pk_seen_badges")),
    )
    op.create_table(
        "game_totals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Text(), nullable=False),
        sa.Column("home_store_id", sa.Uuid(), nullable=False),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["game_id"], ["games.id"], name=op.f("fk_game_totals_game_id")),
        sa.ForeignKeyConstraint(
            ["home_store_id"], ["stores.id"], name=op.f("fk_game_totals_home_store_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_game_totals_user_id")),
        sa.PrimaryKeyConstraint("user_id", "game_id", name=op.f("pk_game_totals")),
    )
    op.create_index(
        op.f("ix_game_totals_home_store_id_game_id"),
        "game_totals",
        ["home_store_id", "game_id"],
        unique=False,
        postgresql_include=["xp", "user_id"],
    )
    op.create_table(
        "remembered_names",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_remembered_names_store_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_remembered_names_user_id")
        ),
        sa.PrimaryKeyConstraint("store_id", "normalized_name", name=op.f("pk_remembered_names")),
    )
    op.create_index(
        op.f("ix_remembered_names_user_id"), "remembered_names", ["user_id"], unique=False
    )
    op.create_table(
        "user_badges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("badge_id", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_user_badges_event_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_badges_user_id")),
        sa.PrimaryKeyConstraint("user_id", "badge_id", name=op.f("pk_user_badges")),
    )
    op.create_index(op.f("ix_user_badges_event_id"), "user_badges", ["event_id"], unique=False)
    op.create_table(
        "results",
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("placement", sa.Integer(), nullable=False),
        sa.Column("wins", sa.Integer(), nullable=True),
        sa.Column("losses", sa.Integer(), nullable=True),
        sa.Column("draws", sa.Integer(), nullable=True),
        sa.Column("xp_awarded", sa.Integer(), nullable=False),
        sa.CheckConstraint("placement >= 1", name=op.f("ck_results_placement")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_results_event_id")),
        sa.ForeignKeyConstraint(
            ["registration_id"], ["registrations.id"], name=op.f("fk_results_registration_id")
        ),
        sa.PrimaryKeyConstraint("registration_id", name=op.f("pk_results")),
        sa.UniqueConstraint("event_id", "placement", name=op.f("uq_results_event_id_placement")),
    )


def downgrade() -> None:
    op.drop_table("results")
    op.drop_index(op.f("ix_user_badges_event_id"), table_name="user_badges")
    op.drop_table("user_badges")
    op.drop_index(op.f("ix_remembered_names_user_id"), table_name="remembered_names")
    op.drop_table("remembered_names")
    op.drop_index(
        op.f("ix_game_totals_home_store_id_game_id"),
        table_name="game_totals",
        postgresql_include=["xp", "user_id"],
    )
    op.drop_table("game_totals")
    op.drop_table("seen_badges")
