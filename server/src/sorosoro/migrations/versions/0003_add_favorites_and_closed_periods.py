"""Add favorites and closed periods."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("facility_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["facility_id"],
            ["facilities.id"],
        ),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "facility_id"),
    )
    op.add_column(
        "facilities", sa.Column("closed_from", sa.DateTime(timezone=True), server_default="epoch", nullable=False)
    )
    op.add_column(
        "facilities", sa.Column("closed_until", sa.DateTime(timezone=True), server_default="epoch", nullable=False)
    )
    op.create_index(
        "ix_facilities_closed_until",
        "facilities",
        ["closed_until"],
        unique=False,
        postgresql_where=sa.text("queue_enabled"),
    )
